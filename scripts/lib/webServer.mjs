import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";

/** Serves the web export to this machine only. Port 0 takes any free one. */
export async function serveWeb(port = 0) {
  const server = createServer(sirv("dist/web", { dev: true })).listen(port, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://localhost:${server.address().port}/`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
