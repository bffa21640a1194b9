import { useImport } from "../../hooks/shared/useImport";
import { useStored } from "../../hooks/shared/useStored";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import CardList from "../../ui/CardList";
import ImportStatus from "./ImportStatus";
import NoTracks from "./NoTracks";
import TrackCard from "./TrackCard";

/** The library with a tick for each track in the set `picked`. Files added here come ticked. */
export default function TrackChecklist({ picked, onChange, header }) {
  const { tracks } = useStored();
  const importer = useImport((addedIds) => onChange(new Set([...picked, ...addedIds])));
  const allPicked = tracks.every(({ id }) => picked.has(id));

  function toggle(id) {
    const next = new Set(picked);
    if (!next.delete(id)) next.add(id);
    onChange(next);
  }

  return (
    <CardList
      items={tracks}
      header={
        <>
          {header}
          <ButtonRow>
            {tracks.length > 0 && (
              <ActionButton
                icon="checkmark-done-outline"
                onPress={() => onChange(new Set(allPicked ? [] : tracks.map(({ id }) => id)))}
              >
                {allPicked ? "Select none" : "Select all"}
              </ActionButton>
            )}
            <ActionButton icon="add-outline" onPress={importer.start}>
              Add files
            </ActionButton>
          </ButtonRow>
          <ImportStatus importer={importer} />
        </>
      }
      empty={<NoTracks />}
      renderRow={(track) => (
        <TrackCard
          track={track}
          role="checkbox"
          aria-checked={picked.has(track.id)}
          icon={picked.has(track.id) ? "checkbox" : "square-outline"}
          onPress={() => toggle(track.id)}
        />
      )}
    />
  );
}
