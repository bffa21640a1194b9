import ActionButton from "./ActionButton";
import DarkDialog from "./DarkDialog";
import Lettering from "./Lettering";

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  kind = "danger",
  onConfirm,
  onCancel,
}) {
  return (
    <DarkDialog
      title={title}
      onDismiss={onCancel}
      buttons={
        <>
          <ActionButton kind="quiet" onPress={onCancel}>
            {cancelLabel}
          </ActionButton>
          {onConfirm && (
            <ActionButton kind={kind} onPress={onConfirm}>
              {confirmLabel}
            </ActionButton>
          )}
        </>
      }
    >
      <Lettering>{message}</Lettering>
    </DarkDialog>
  );
}
