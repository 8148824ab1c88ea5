import { once } from "node:events";
import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import sirv from "sirv";

/** Serves the exported preview on a free loopback port. */
export async function servePreview() {
  const server = createServer(
    sirv(fileURLToPath(new URL("../../dev/dist", import.meta.url))),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close: () => server.close(),
  };
}

/** Playwright's `storageState` for a browser that already holds these items. */
export const storageStateWith = (url, items) => ({
  cookies: [],
  origins: [
    {
      origin: new URL(url).origin,
      localStorage: Object.entries(items).map(([name, value]) => ({
        name,
        value,
      })),
    },
  ],
});
