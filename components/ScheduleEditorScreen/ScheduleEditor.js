import { useState } from "react";
import { StyleSheet } from "react-native";
import { useScheduleDraft } from "../../hooks/ScheduleEditorScreen/useScheduleDraft";
import { useScrollToProblem } from "../../hooks/ScheduleEditorScreen/useScrollToProblem";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import ConfirmDialog from "../../ui/ConfirmDialog";
import Page from "../../ui/Page";
import ProblemText from "../../ui/ProblemText";
import DeleteDialog from "./DeleteDialog";
import ScheduleFields from "./ScheduleFields";
import TrackOrder from "./TrackOrder";

export default function ScheduleEditor({ params }) {
  const { scheduleId } = params;
  const editor = useScheduleDraft(params);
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
        draft={editor.draft}
        onChange={editor.change}
        header={<ScheduleFields editor={editor} track={track} />}
      />
      {isDeleting && (
        <DeleteDialog
          scheduleId={scheduleId}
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
