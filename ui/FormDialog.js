import ActionButton from "./ActionButton";
import DarkDialog from "./DarkDialog";

export default function FormDialog({ title, onSave, onCancel, children }) {
  return (
    <DarkDialog
      hasInput
      title={title}
      onDismiss={onCancel}
      buttons={
        <>
          <ActionButton kind="quiet" onPress={onCancel}>
            Cancel
          </ActionButton>
          <ActionButton kind="main" onPress={onSave}>
            Save
          </ActionButton>
        </>
      }
    >
      {children}
    </DarkDialog>
  );
}
