import { useState } from "react";
import { StyleSheet } from "react-native";
import { useScheduleDraft } from "../../hooks/ScheduleEditorScreen/useScheduleDraft";
import { useScrollToProblem } from "../../hooks/ScheduleEditorScreen/useScrollToProblem";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import ConfirmDialog from "../../ui/ConfirmDialog";
import Page from "../../ui/Page";
import ProblemText from "../../ui/ProblemText";
import ScheduleFields from "./ScheduleFields";
import TrackOrder from "./TrackOrder";

export default function ScheduleEditor({ scheduleId, date }) {
  const editor = useScheduleDraft({ scheduleId, date });
  const { listRef, track } = useScrollToProblem(editor.refusal);
  const [isDeleting, setIsDeleting] = useState(false);

  function confirmDelete() {
    setIsDeleting(false);
    editor.remove();
  }

  return (
    <Page
      footer={
        <>
          <ProblemText>{editor.problemWith()}</ProblemText>
          <ButtonRow>
            {scheduleId && (
              <ActionButton icon="trash-outline" onPress={() => setIsDeleting(true)}>
                Delete
              </ActionButton>
            )}
            <ActionButton kind="main" style={styles.save} onPress={editor.save}>
              Save
            </ActionButton>
          </ButtonRow>
        </>
      }
    >
      <TrackOrder
        listRef={listRef}
        trackIds={editor.draft.trackIds}
        onChange={editor.change}
        header={<ScheduleFields editor={editor} track={track} />}
      />
      {isDeleting && (
        <ConfirmDialog
          title="Delete this schedule?"
          message="Its place is forgotten. Its tracks and listening history stay."
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={() => setIsDeleting(false)}
        />
      )}
      {editor.isAskingToLeave && (
        <ConfirmDialog
          title="Discard your changes?"
          message="This schedule has changes that are not saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={editor.leave}
          onCancel={editor.stay}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ save: { flexGrow: 1 } });
