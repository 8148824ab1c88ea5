// Only the phone entry may import this file: @bugsnag/expo blanks a web page.
import fetchDelivery from "@bugsnag/delivery-fetch";
import Bugsnag from "@bugsnag/expo";
import NetInfo from "@react-native-community/netinfo";
import * as Device from "expo-device";
import {
  WRITE_FAILED_BREADCRUMB,
  silentCrashReporter,
} from "./crashReporter.js";

const ERROR_CLASS = /^[A-Za-z]*(Error|Exception)$/;

// A message can quote stored JSON or a typed value, and lines of a message can
// pass for stack frames. The class and the true frames are enough to find a bug.
function scrubError(error) {
  const { errorClass, errorMessage, stacktrace } = error;
  error.errorClass = ERROR_CLASS.test(errorClass) ? errorClass : "Error";
  error.errorMessage = "";
  error.stacktrace = stacktrace
    .filter(
      ({ file, lineNumber }) =>
        file && lineNumber && !`${errorClass}: ${errorMessage}`.includes(file),
    )
    // On iOS the bundle's folder is named by a lasting id.
    .map((frame) => ({ ...frame, file: frame.file.split("/").pop() }));
}

function scrubEvent(event) {
  event.errors.forEach(scrubError);
  for (const section of Object.keys(event.toJSON().metaData)) {
    event.clearMetadata(section);
  }
  const { osName, osVersion } = event.device;
  event.device = { model: Device.modelName, osName, osVersion };
  event.setUser();
}

// One attempt that nobody waits for. The default delivery queues on disk.
function deliverOnce(client) {
  const { sendEvent } = fetchDelivery(client);
  return {
    sendEvent(payload, done) {
      sendEvent(payload);
      // After the request has left for the network layer, not after its answer.
      setTimeout(done, 0);
    },
    sendSession() {},
  };
}

function startBugsnag(config) {
  // Bugsnag starts NetInfo, which would otherwise poll an outside host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const client = Bugsnag.createClient({
    ...config,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    onBreadcrumb: ({ message }) => message === WRITE_FAILED_BREADCRUMB,
    onError: scrubEvent,
  });
  // Bugsnag has no option for this; its version is pinned and a test covers it.
  client._setDelivery(deliverOnce);

  return {
    notify: (error, meta) =>
      client.notify(error, (event) => {
        event.context = meta?.where;
        event.severity = "error";
      }),
    leaveBreadcrumb: (message) => client.leaveBreadcrumb(message),
  };
}

/** `config` holds Bugsnag's `apiKey`, and optionally its `endpoints`. */
export function startCrashReporter(config) {
  try {
    return config.apiKey ? startBugsnag(config) : silentCrashReporter;
  } catch {
    // Bugsnag reads the keychain as it starts. The app must open even if that fails.
    return silentCrashReporter;
  }
}
