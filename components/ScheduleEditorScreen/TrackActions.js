import { useStored } from "../../hooks/shared/useStored";
import { titleOf } from "../../storage/queries";
import ActionButton from "../../ui/ActionButton";
import DarkDialog from "../../ui/DarkDialog";
import Lettering from "../../ui/Lettering";
import Stack from "../../ui/Stack";

/** What can be done with one track of the list. Moving it here needs no dragging. */
export default function TrackActions({ trackId, trackIds, onChange, onClose }) {
  const index = trackIds.indexOf(trackId);
  const others = trackIds.filter((id) => id !== trackId);
  const moveTo = (to) =>
    onChange({ trackIds: [...others.slice(0, to), trackId, ...others.slice(to)] });

  function finishWith(fields) {
    onChange(fields);
    onClose();
  }

  return (
    <DarkDialog
      title={titleOf(useStored(), trackId)}
      onDismiss={onClose}
      buttons={
        <ActionButton kind="main" onPress={onClose}>
          Done
        </ActionButton>
      }
    >
      <Lettering aria-live="polite">{`Track ${index + 1} of ${trackIds.length}`}</Lettering>
      <Stack gap="small">
        <ActionButton icon="bookmark-outline" onPress={() => finishWith({ newPlace: trackId })}>
          Play this next
        </ActionButton>
        <ActionButton
          icon="arrow-up-outline"
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        >
          Move up
        </ActionButton>
        <ActionButton
          icon="arrow-down-outline"
          disabled={index === others.length}
          onPress={() => moveTo(index + 1)}
        >
          Move down
        </ActionButton>
        <ActionButton icon="close-outline" onPress={() => finishWith({ trackIds: others })}>
          Take out of this schedule
        </ActionButton>
      </Stack>
    </DarkDialog>
  );
}
