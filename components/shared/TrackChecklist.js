import { useApp } from "../../context/AppContext";
import { useStartImport } from "../../hooks/shared/useImport";
import { useStored } from "../../hooks/shared/useStored";
import { tickTracks, toggleTicks } from "../../rules/ticks";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import GlyphButton from "../../ui/GlyphButton";
import GroupCard from "./GroupCard";
import GroupedTracks from "./GroupedTracks";
import ImportStatus from "./ImportStatus";
import TrackCard from "./TrackCard";

const BOXES = { true: "checkbox", false: "square-outline", mixed: "remove-circle-outline" };

/**
 * The library with a tick for each track in the set `ticked`. Files picked here come ticked.
 * `onChange` is given a function of the ticks, since they can change while an import runs.
 */
export default function TrackChecklist({ ticked, onChange, header }) {
  const { store } = useApp();
  const library = useStored().tracks;
  const startImport = useStartImport();
  const countTicked = (tracks) => tracks.filter(({ id }) => ticked.has(id)).length;
  const allTicked = countTicked(library) === library.length;

  async function addFiles() {
    const ids = new Set(await startImport());
    const tracks = store.get().tracks.filter(({ id }) => ids.has(id));
    if (tracks.length > 0) onChange((current) => tickTracks(current, tracks));
  }

  function checkboxFor(tracks) {
    const count = countTicked(tracks);
    const checked = count === tracks.length || (count > 0 && "mixed");
    const ids = tracks.map(({ id }) => id);
    return {
      role: "checkbox",
      "aria-checked": checked,
      icon: BOXES[checked],
      onPress: () => onChange((current) => toggleTicks(current, ids)),
    };
  }

  function renderGroup({ group, tracks, isOpen, toggle }) {
    const checkbox = checkboxFor(tracks);
    return (
      <GroupCard
        group={group}
        tracks={tracks}
        note={checkbox["aria-checked"] === "mixed" && `${countTicked(tracks)} ticked`}
        {...checkbox}
        trailing={
          <GlyphButton
            icon={isOpen ? "chevron-up-outline" : "chevron-down-outline"}
            label={`Tracks of ${group.name}`}
            aria-expanded={isOpen}
            onPress={toggle}
          />
        }
      />
    );
  }

  return (
    <GroupedTracks
      header={
        <>
          {header}
          <ButtonRow>
            {library.length > 0 && (
              <ActionButton
                icon="checkmark-done-outline"
                onPress={() =>
                  onChange((current) => (allTicked ? new Set() : tickTracks(current, library)))
                }
              >
                {allTicked ? "Select none" : "Select all"}
              </ActionButton>
            )}
            <ActionButton icon="add-outline" onPress={addFiles}>
              Add files
            </ActionButton>
          </ButtonRow>
          <ImportStatus />
        </>
      }
      renderGroup={renderGroup}
      renderTrack={({ track, underGroup }) => (
        <TrackCard trackId={track.id} underGroup={underGroup} {...checkboxFor([track])} />
      )}
    />
  );
}
