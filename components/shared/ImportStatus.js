import { ScrollView, StyleSheet } from "react-native";
import ActionButton from "../../ui/ActionButton";
import Lettering from "../../ui/Lettering";
import Meter from "../../ui/Meter";
import Notice from "../../ui/Notice";
import ProblemText from "../../ui/ProblemText";
import { formatCount } from "../../utils/format";

/** The progress or the report of `useImport`. */
export default function ImportStatus({ importer }) {
  const { progress, report, problem } = importer;
  if (progress) {
    return (
      <Notice
        tone="active"
        icon="download-outline"
        title={`Adding ${progress.done} of ${progress.total}`}
      >
        <Meter fraction={progress.done / progress.total} />
        <ActionButton onPress={importer.cancel}>Cancel</ActionButton>
      </Notice>
    );
  }
  if (problem || !report) return <ProblemText>{problem}</ProblemText>;

  const { addedIds, duplicates, failures, cancelled } = report;
  return (
    <Notice
      tone={failures.length > 0 ? "held" : "done"}
      icon={failures.length > 0 ? "alert-circle-outline" : "checkmark-outline"}
      title={`${formatCount(addedIds.length, "track")} added${cancelled ? " before you cancelled" : ""}`}
      message={duplicates > 0 && `Already in the library: ${formatCount(duplicates, "file")}.`}
    >
      {failures.length > 0 && (
        <ScrollView nestedScrollEnabled tabIndex={0} style={styles.failures}>
          {failures.map((failure, index) => (
            <Lettering
              key={index}
            >{`“${failure.name}” wasn't added: ${failure.problem}.`}</Lettering>
          ))}
        </ScrollView>
      )}
      <ActionButton onPress={importer.dismiss}>OK</ActionButton>
    </Notice>
  );
}

const styles = StyleSheet.create({ failures: { maxHeight: 160 } });
