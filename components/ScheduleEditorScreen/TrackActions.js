import { useState } from "react";
import { useStored } from "../../hooks/shared/useStored";
import { movesOf, without } from "../../rules/arranging";
import { groupOf } from "../../storage/groupQueries";
import ActionButton from "../../ui/ActionButton";
import ChoiceChips from "../../ui/ChoiceChips";
import DarkDialog from "../../ui/DarkDialog";
import Lettering from "../../ui/Lettering";
import Stack from "../../ui/Stack";
import TrackName from "../shared/TrackName";
import MoveButtons from "./MoveButtons";

const SCOPES = [
  { value: "track", label: "This track" },
  { value: "group", label: "Whole group" },
];

/** What can be done with one track of the list, or with its group. Moving here needs no dragging. */
export default function TrackActions({ trackId, trackIds, onChange, onClose }) {
  const state = useStored();
  const [scope, setScope] = useState("track");
  const runOf = (id) => groupOf(state, id)?.id ?? `track:${id}`;
  const fellows = trackIds.filter((id) => runOf(id) === runOf(trackId));
  const isGroup = scope === "group";
  const moved = isGroup ? fellows : [trackId];
  const [first, last] = [moved[0], moved.at(-1)].map((id) => trackIds.indexOf(id) + 1);

  function finishWith(fields) {
    onChange(fields);
    onClose();
  }

  return (
    <DarkDialog
      title="Arrange"
      onDismiss={onClose}
      buttons={
        <ActionButton kind="main" onPress={onClose}>
          Done
        </ActionButton>
      }
    >
      <TrackName trackId={trackId} />
      {fellows.length > 1 && (
        <ChoiceChips label="Applies to" choices={SCOPES} value={scope} onChange={setScope} />
      )}
      <Lettering aria-live="polite">
        {`${isGroup ? `Tracks ${first} to ${last}` : `Track ${first}`} of ${trackIds.length}`}
      </Lettering>
      <Stack gap="small">
        <ActionButton
          icon="bookmark-outline"
          onPress={() => finishWith({ placeMoves: [{ type: "setTrack", trackId: moved[0] }] })}
        >
          Set the place here
        </ActionButton>
        <MoveButtons
          moves={movesOf(trackIds, moved, isGroup ? runOf : undefined)}
          onMove={(list) => onChange({ trackIds: list })}
        />
        <ActionButton
          icon="close-outline"
          onPress={() => finishWith({ trackIds: without(trackIds, moved) })}
        >
          Take out of this schedule
        </ActionButton>
      </Stack>
    </DarkDialog>
  );
}
