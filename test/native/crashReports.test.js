// The real Bugsnag client, aimed only at a server of this test's own on loopback.
import NetInfo from "@react-native-community/netinfo";
import { screen, waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { once } from "node:events";
import http from "node:http";
import { text as readText } from "node:stream/consumers";
import { number } from "yup";
import { startCrashReporter } from "../../src/data/bugsnagReporter.js";
import { B } from "../fixtures/recipes.js";
import { press, startApp, storageWith } from "./phone.js";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock.js"),
);
jest.mock("expo-device", () => ({ modelName: "Modelo X" }));
jest.mock("expo-secure-store", () => ({
  getItem: jest.fn(() => null),
  setItem: (_key, id) => mockDeviceIds.push(id),
}));
jest.mock(
  "@bugsnag/delivery-expo/queue",
  () =>
    class {
      init() {}
      peek() {}
      enqueue(report) {
        mockQueued.push(report);
      }
    },
);
jest.mock("../../src/screens/Editor/tabs/WaterTab.js", () => () => {
  throw new TypeError(`Cannot draw ${JSON.stringify(mockRecipe)}`);
});

const MARKER = "SEGREDO";
const mockRecipe = { ...B, name: MARKER };
const mockDeviceIds = [];
const mockQueued = [];

let server;
let received;
let answer;
let fatalHandler;

// Jest's phone presets have no working fetch.
function fetchOverLoopback(url, { body, ...options }) {
  if (new URL(url).hostname !== "127.0.0.1") throw new Error("Not loopback");
  return new Promise((resolve, reject) =>
    http.request(url, options, resolve).on("error", reject).end(body),
  );
}

beforeEach(async () => {
  received = [];
  answer = (response) => response.end();
  server = http.createServer(async (request, response) => {
    received.push({ path: request.url, body: await readText(request) });
    answer(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  global.fetch = jest.fn(fetchOverLoopback);
  fatalHandler = jest.fn();
  ErrorUtils.setGlobalHandler(fatalHandler);
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function startReporter() {
  const origin = `http://127.0.0.1:${server.address().port}`;
  return startCrashReporter({
    apiKey: "a".repeat(32),
    endpoints: { notify: `${origin}/notify`, sessions: `${origin}/sessions` },
  });
}

const crash = (error) => ErrorUtils.getGlobalHandler()(error, true);

async function events(count) {
  await waitFor(() => expect(received).toHaveLength(count), {
    timeout: 20_000,
  });
  return received.map(({ body }) => JSON.parse(body).events[0]);
}

function thrownBy(action) {
  try {
    return action();
  } catch (error) {
    expect(error.message).toContain(MARKER);
    return error;
  }
}

test("with no key nothing starts and nothing is sent", () => {
  startCrashReporter({ apiKey: undefined }).notify(new Error("boom"));
  expect(ErrorUtils.getGlobalHandler()).toBe(fatalHandler);
  expect(fetch).not.toHaveBeenCalled();
});

test("a keychain fault in Bugsnag's start doesn't stop the app", () => {
  SecureStore.getItem.mockImplementationOnce(() => {
    throw new Error("keychain locked");
  });
  expect(startReporter).not.toThrow();
});

test("a render error is reported with the device model, and without the recipe", async () => {
  // React logs the error that its boundary caught.
  const log = jest.spyOn(console, "error").mockImplementation(() => {});
  await startApp(storageWith(mockRecipe), startReporter());
  await press(MARKER);
  await press("Água e volumes");
  expect(screen.getByText("Algo deu errado")).toBeOnTheScreen();

  const [event] = await events(1);
  expect(event).toMatchObject({
    context: "render",
    device: { model: "Modelo X" },
    exceptions: [{ errorClass: "TypeError" }],
  });
  expect(event.exceptions[0].stacktrace.length).toBeGreaterThan(0);
  expect(received[0].body).not.toContain(MARKER);
  expect(received[0].body).not.toContain(process.cwd());
  log.mockRestore();
});

test("no error carries a brewer's text, a lasting id, a session or another breadcrumb", async () => {
  const reporter = startReporter();
  reporter.leaveBreadcrumb("storage write failed");
  reporter.leaveBreadcrumb(MARKER);

  const errors = [
    thrownBy(() => JSON.parse(`[${MARKER}`)),
    thrownBy(() => number().validateSync(MARKER)),
    new Error("wrapped", { cause: new Error(MARKER) }),
    new Error("wrapped", { cause: { recipe: mockRecipe } }),
    new Error(`two lines\n    at ${MARKER} (${MARKER}.js:1:2)`),
    { name: MARKER, message: MARKER },
    mockRecipe,
    MARKER,
  ];
  for (const error of errors) {
    reporter.notify(error, { where: "render", recipe: mockRecipe });
    crash(error);
  }

  for (const event of await events(2 * errors.length)) {
    expect(event.breadcrumbs.map(({ name }) => name)).toEqual([
      "storage write failed",
    ]);
    expect([event.user, event.session]).toEqual([{}, undefined]);
  }
  expect(mockDeviceIds.length).toBeGreaterThan(0);
  for (const { path, body } of received) {
    expect(path).toBe("/notify");
    for (const secret of [MARKER, ...mockDeviceIds])
      expect(body).not.toContain(secret);
  }
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  ["fails", (response) => response.writeHead(500).end()],
  ["drops the connection", (response) => response.destroy()],
  ["hangs", () => {}],
])(
  "when the service %s, nothing waits and nothing is queued",
  async (_case, misbehave) => {
    answer = misbehave;
    const reporter = startReporter();
    crash(new RangeError("boom"));
    await waitFor(() => expect(fatalHandler).toHaveBeenCalledTimes(1));
    await events(1);

    answer = (response) => response.end();
    reporter.notify(new TypeError("later"));
    const classes = (await events(2)).map(
      ({ exceptions }) => exceptions[0].errorClass,
    );
    expect(classes).toEqual(["RangeError", "TypeError"]);
    expect(mockQueued).toEqual([]);
  },
);
