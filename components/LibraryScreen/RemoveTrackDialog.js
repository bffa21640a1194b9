import { useEdit } from "../../hooks/shared/useEdit";
import { useStored } from "../../hooks/shared/useStored";
import { removalProblem, removeTrack } from "../../storage/trackEdits";
import ConfirmDialog from "../../ui/ConfirmDialog";

export default function RemoveTrackDialog({ track, onClose }) {
  const edit = useEdit();
  const problem = removalProblem(useStored(), track.id);

  function remove() {
    onClose();
    edit((app) => removeTrack(app, track.id));
  }

  if (problem) {
    return (
      <ConfirmDialog
        title="This track is in use"
        message={problem}
        cancelLabel="OK"
        onCancel={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title={`Remove “${track.displayTitle}”?`}
      message="It leaves the library. Your own file is not deleted."
      confirmLabel="Remove"
      onConfirm={remove}
      onCancel={onClose}
    />
  );
}
