import { ScrollView, StyleSheet } from "react-native";
import { GAP } from "../../constants/spacing";
import { useImportStatus } from "../../hooks/shared/useImport";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import Lettering from "../../ui/Lettering";
import Meter from "../../ui/Meter";
import Notice from "../../ui/Notice";
import ProblemText from "../../ui/ProblemText";
import { describeAdded, describeFailure, describeKnown } from "../../utils/importWords";
import TrackName from "./TrackName";

/** The progress, the question or the report of an import, wherever it was begun. */
export default function ImportStatus() {
  const { importer, progress, doubtedIds, report, problem } = useImportStatus();
  if (doubtedIds) {
    return (
      <Notice
        icon="help-circle-outline"
        title="Are these the same files?"
        message="You picked files with the names and sizes of these missing tracks:"
      >
        <ScrollView nestedScrollEnabled tabIndex={0} {...listStyles}>
          {doubtedIds.map((id) => (
            <TrackName key={id} trackId={id} />
          ))}
        </ScrollView>
        <ButtonRow>
          <ActionButton onPress={() => importer.answer(true)}>Same files</ActionButton>
          <ActionButton onPress={() => importer.answer(false)}>Add as new</ActionButton>
        </ButtonRow>
      </Notice>
    );
  }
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
  if (!report) return <ProblemText>{problem}</ProblemText>;

  const { failures } = report;
  return (
    <Notice
      tone={failures.length > 0 ? "held" : "done"}
      icon={failures.length > 0 ? "alert-circle-outline" : "checkmark-outline"}
      title={describeAdded(report)}
      message={describeKnown(report)}
    >
      {failures.length > 0 && (
        <ScrollView nestedScrollEnabled tabIndex={0} {...listStyles}>
          {failures.map((failure, index) => (
            <Lettering key={index}>{describeFailure(failure)}</Lettering>
          ))}
        </ScrollView>
      )}
      <ProblemText>{problem}</ProblemText>
      <ActionButton onPress={importer.dismiss}>OK</ActionButton>
    </Notice>
  );
}

const listStyles = StyleSheet.create({
  style: { maxHeight: 160 },
  contentContainerStyle: { gap: GAP.small },
});
