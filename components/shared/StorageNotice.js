import { useState } from "react";
import { useEdit } from "../../hooks/shared/useEdit";
import { collectionNamed } from "../../storage/collections";
import ActionButton from "../../ui/ActionButton";
import ConfirmDialog from "../../ui/ConfirmDialog";
import Notice from "../../ui/Notice";

export default function StorageNotice({ fault }) {
  const edit = useEdit();
  const [isAsking, setIsAsking] = useState(false);

  function dismiss() {
    setIsAsking(false);
    edit(({ store }) => store.dismissFault(fault));
  }

  return (
    <Notice tone="trouble" title={fault.title} message={fault.message}>
      {fault.key && (
        <ActionButton onPress={fault.failure === "unread" ? () => setIsAsking(true) : dismiss}>
          {fault.dismissal}
        </ActionButton>
      )}
      {isAsking && (
        <ConfirmDialog
          title={`Go on without your ${collectionNamed(fault.name).label}?`}
          message="That part starts empty. The saved copy is kept, but the app stops waiting for it."
          confirmLabel="Start empty"
          cancelLabel="Keep trying"
          onConfirm={dismiss}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Notice>
  );
}
