// Bundles the app from index.js as Android resolves it. Each run of the bundle is a cold start.
import { readdirSync } from "node:fs";
import { compileFunction } from "node:vm";
import { buildSync } from "esbuild";

const STORAGE_FILES = readdirSync("storage").filter((name) => name.endsWith(".js"));
const ENTRY = `
  import "./index";
  export { runtime } from "./runtime";
  export const loadEdits = () => ({
    ...require("./rules/cardStatus"),
    ...require("./rules/earlierPlaces"),
    ...require("./rules/occurrences"),
    ...require("./rules/place"),
    ${STORAGE_FILES.map((name) => `...require("./storage/${name}")`).join()}
  });
`;
const FAKED = ["react", "react-native", "react-native-*", "expo", "expo-*", "@react-native-*"];

let source;
let compiled;
let tagReader;
let compilations = 0;

function bundle() {
  const { outputFiles } = buildSync({
    stdin: { contents: ENTRY, resolveDir: process.cwd() },
    bundle: true,
    write: false,
    format: "cjs",
    resolveExtensions: [".android.js", ".js"],
    external: [...FAKED, "./App", "../assets/holidays.json", "music-metadata"],
    supported: { "dynamic-import": false },
    define: {
      "Date.now": "fakeSystem.now",
      "Math.random": "fakeSystem.random",
      "performance.now": "fakeSystem.uptime",
      setTimeout: "fakeSystem.setTimeout",
      clearTimeout: "fakeSystem.clearTimeout",
      ErrorUtils: "fakeSystem.ErrorUtils",
    },
  });
  return outputFiles[0].text;
}

/** The next start runs code that V8 has never run, and so has not optimised. */
export function compileAfresh() {
  source ??= bundle();
  compilations += 1;
  compiled = compileFunction(`${source}\n// ${compilations}`, ["module", "require", "fakeSystem"], {
    filename: "android-bundle.js",
  });
}

/** The real tag reader, which takes too long to bundle into every start. */
export function loadTagReader() {
  if (!tagReader) {
    const { outputFiles } = buildSync({
      stdin: { contents: `export * from "music-metadata";`, resolveDir: process.cwd() },
      bundle: true,
      write: false,
      format: "cjs",
    });
    const module = {};
    compileFunction(outputFiles[0].text, ["module"])(module);
    tagReader = module.exports;
  }
  return tagReader;
}

/** Runs index.js. Returns `{ runtime, loadEdits }`. */
export function runBundle(libraries, system) {
  if (!compiled) compileAfresh();
  const module = {};
  const require = (name) => {
    if (!(name in libraries)) throw new Error(`A start with no screen loaded ${name}`);
    return libraries[name];
  };
  compiled(module, require, system);
  return module.exports;
}
