import { exportWeb, installPackages } from "./lib/commands.mjs";

// Fixed, because the browser keeps the app's data by address.
const port = Number(process.env.PORT ?? 8417);

installPackages();
exportWeb();
const { serveWeb } = await import("./lib/webServer.mjs");
const { default: open } = await import("open");

const { url } = await serveWeb(port).catch((error) => {
  console.error(`Cannot serve on port ${port} (${error.code}). Is the app running already?`);
  process.exit(1);
});
console.log(`The app is at ${url} (Ctrl+C stops it)`);
await open(url).catch(() => console.log("Open that address in a browser."));
