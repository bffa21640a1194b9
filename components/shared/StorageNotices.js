import { useEdit } from "../../hooks/shared/useEdit";
import { useStored } from "../../hooks/shared/useStored";
import { faultsToShow } from "../../storage/queries";
import { dismissFault } from "../../storage/settingsEdits";
import ActionButton from "../../ui/ActionButton";
import Notice from "../../ui/Notice";

export default function StorageNotices() {
  const edit = useEdit();
  return faultsToShow(useStored()).map((fault) => (
    <Notice key={fault.id} tone="trouble" title={fault.title} message={fault.message}>
      {fault.key && (
        <ActionButton onPress={() => edit((app) => dismissFault(app, fault))}>Dismiss</ActionButton>
      )}
    </Notice>
  ));
}
