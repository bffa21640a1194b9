import mitt from "mitt";
import { createSerialQueue } from "../utils/serial";
import { importFiles } from "./trackImport";

const NO_REPORT = { added: 0, mended: 0, duplicates: 0, failures: [], cancelled: false };

const importers = new WeakMap();

function combined(earlier, result, cancelled) {
  return {
    added: earlier.added + result.addedIds.length,
    mended: earlier.mended + result.mended,
    duplicates: earlier.duplicates + result.duplicates,
    failures: [...earlier.failures, ...result.failures],
    cancelled: earlier.cancelled || cancelled,
  };
}

function createImporter(app) {
  const events = mitt();
  const enqueue = createSerialQueue();
  const unfinished = new Set();
  let status = {};
  let watchers = 0;
  let answer;

  function publish(changes) {
    status = { ...status, ...changes };
    events.emit("change");
  }

  function problemFrom(error) {
    if (error.name === "Refusal") return error.message;
    app.crashReporter.record(error);
    return `That didn't work: ${error.message}`;
  }

  async function run(picked, signal, tellIfUnwatched) {
    const onProgress = (done, total) => publish({ progress: { done, total } });
    const askIfSame = (doubtedIds) =>
      new Promise((resolve) => {
        answer = resolve;
        publish({ doubtedIds });
        tellIfUnwatched();
      }).finally(() => publish({ doubtedIds: null }));

    onProgress(0, picked.length);
    const result = await importFiles(app, picked, { signal, onProgress, askIfSame });
    publish({ report: combined(status.report ?? NO_REPORT, result, signal.aborted) });
    return result.trackIds;
  }

  return {
    events,
    /** `{ progress, doubtedIds, report, problem }`. A report stays until it is dismissed. */
    get: () => status,

    /** Says that the status is on screen, until the function that it returns is called. */
    watch() {
      watchers += 1;
      return () => {
        watchers -= 1;
      };
    },

    /**
     * Picks files and adds them, after any pick that is still being added. Resolves to their
     * tracks' ids. `onUnwatched(status)` is told of a question or an end that no screen shows.
     */
    async start(onUnwatched) {
      const tellIfUnwatched = () => watchers === 0 && onUnwatched(status);
      const controller = new AbortController();
      try {
        app.store.refuseIfUnread("tracks", "groups");
        const picked = await app.device.files.pick();
        if (picked.length === 0) return [];
        if (unfinished.size === 0) publish({ report: null, problem: null });
        unfinished.add(controller);
        return await enqueue(() => run(picked, controller.signal, tellIfUnwatched));
      } catch (error) {
        publish({ problem: problemFrom(error) });
        return [];
      } finally {
        if (unfinished.delete(controller) && unfinished.size === 0) {
          publish({ progress: null });
          tellIfUnwatched();
        }
      }
    },

    answer: (areSame) => answer(areSame),
    cancel: () => unfinished.forEach((controller) => controller.abort()),
    dismiss: () => publish({ report: null, problem: null }),
  };
}

/** The process's one importer, which outlives the screen that began an import. */
export function importerOf(app) {
  if (!importers.has(app.store)) importers.set(app.store, createImporter(app));
  return importers.get(app.store);
}
