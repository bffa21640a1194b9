import { useRef, useState } from "react";
import { importFiles } from "../../storage/trackImport";
import { useSubmit } from "./useEdit";

/** Picks files and adds them to the library, with progress, cancel and a report. */
export function useImport(onAdded) {
  const { submit, refusal, clearRefusal } = useSubmit();
  const [progress, setProgress] = useState(null);
  const [report, setReport] = useState(null);
  const controller = useRef(null);

  async function pickAndImport(app) {
    const picked = await app.device.files.pick();
    if (picked.length === 0) return;
    controller.current = new AbortController();
    const { signal } = controller.current;
    const onProgress = (done, total) => setProgress({ done, total });
    setReport(null);
    onProgress(0, picked.length);
    const result = await importFiles(app, picked, { signal, onProgress }).finally(() =>
      setProgress(null),
    );
    setReport({ ...result, cancelled: signal.aborted });
    onAdded?.(result.addedIds);
  }

  return {
    progress,
    report,
    problem: refusal?.message,
    start: () => submit(pickAndImport),
    cancel: () => controller.current.abort(),
    dismiss() {
      setReport(null);
      clearRefusal();
    },
  };
}
