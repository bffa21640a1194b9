import { useEdit } from "../../hooks/shared/useEdit";
import { useStored } from "../../hooks/shared/useStored";
import ActionButton from "../../ui/ActionButton";
import Notice from "../../ui/Notice";

export default function StorageNotices() {
  const edit = useEdit();
  return useStored().faults.map((fault) => (
    <Notice key={fault.id} tone="trouble" title={fault.title} message={fault.message}>
      {fault.key && (
        <ActionButton onPress={() => edit(({ store }) => store.dismissFault(fault))}>
          {fault.dismissal}
        </ActionButton>
      )}
    </Notice>
  ));
}
