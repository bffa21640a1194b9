import { useApp } from "../../context/AppContext";
import { useEdit } from "../../hooks/shared/useEdit";
import { useStored } from "../../hooks/shared/useStored";
import { tracksInGroup } from "../../storage/groupQueries";
import { removalProblem, removeGroup, removeTrack } from "../../storage/trackEdits";
import { labelsOf } from "../../storage/trackLabels";
import ConfirmDialog from "../../ui/ConfirmDialog";
import { formatCount } from "../../utils/format";

function aboutGroup(state, group) {
  const trackIds = tracksInGroup(state, group.id).map(({ id }) => id);
  return {
    noun: "group",
    trackIds,
    named: `“${group.name}”, ${formatCount(trackIds.length, "track")}`,
    effect: "They leave the library. Your own files are not deleted.",
    remove: (app) => removeGroup(app, group.id),
  };
}

function aboutTrack(state, track) {
  const { group } = labelsOf(state, track.id);
  return {
    noun: "track",
    trackIds: [track.id],
    named: `“${track.displayTitle}”${group ? ` from “${group.text}”` : ""}`,
    effect: "It leaves the library. Your own file is not deleted.",
    remove: (app) => removeTrack(app, track.id),
  };
}

/** Removes a `group` or a `track`. Its name is in the message, where no end is cut off. */
export default function RemoveDialog({ group, track, onClose }) {
  const { clock } = useApp().device;
  const edit = useEdit();
  const state = useStored();
  const { noun, trackIds, named, effect, remove } = group
    ? aboutGroup(state, group)
    : aboutTrack(state, track);
  const problem = removalProblem(state, trackIds, clock.uses24Hours());

  function confirm() {
    onClose();
    edit(remove);
  }

  if (problem) {
    return (
      <ConfirmDialog
        title={`This ${noun} is in use`}
        message={`${named}\n\n${problem}`}
        cancelLabel="OK"
        onCancel={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title={`Remove this ${noun}?`}
      message={`${named}\n\n${effect}`}
      confirmLabel="Remove"
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
