import { useEffect } from "react";
import { useApp } from "../../context/AppContext";
import { useShowMessage } from "../../context/MessageContext";
import { importerOf } from "../../storage/importer";
import { describeAdded, describeFailure } from "../../utils/importWords";
import { useEmitted } from "./useEmitted";

/** What is worth interrupting another screen for. Plain success waits in the library. */
function messageFor({ doubtedIds, problem, report }) {
  if (doubtedIds) {
    return { title: "Some files need your answer", body: "Open the Audio library to go on." };
  }
  if (problem) return { title: "Not all files were added", body: problem };
  if (!report?.failures.length) return null;
  return { title: describeAdded(report), body: report.failures.map(describeFailure).join("\n") };
}

/** Returns a function that picks files and adds them, and resolves to their tracks' ids. */
export function useStartImport() {
  const importer = importerOf(useApp());
  const showMessage = useShowMessage();
  return () =>
    importer.start((status) => {
      const message = messageFor(status);
      if (message) showMessage(message);
    });
}

/** The importer and its status, for the component that shows it. */
export function useImportStatus() {
  const importer = importerOf(useApp());
  useEffect(() => importer.watch(), [importer]);
  return { importer, ...useEmitted(importer.events, importer.get) };
}
