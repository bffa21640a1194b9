import { useState } from "react";
import { useImport } from "../../hooks/shared/useImport";
import { useStored } from "../../hooks/shared/useStored";
import ActionButton from "../../ui/ActionButton";
import CardList from "../../ui/CardList";
import GlyphButton from "../../ui/GlyphButton";
import Page from "../../ui/Page";
import ImportStatus from "../shared/ImportStatus";
import NoTracks from "../shared/NoTracks";
import TrackCard from "../shared/TrackCard";
import RemoveTrackDialog from "./RemoveTrackDialog";
import RenameTrackDialog from "./RenameTrackDialog";

export default function Library() {
  const { tracks } = useStored();
  const importer = useImport();
  const [renaming, setRenaming] = useState(null);
  const [removing, setRemoving] = useState(null);

  return (
    <Page
      footer={
        <>
          <ImportStatus importer={importer} />
          <ActionButton kind="main" icon="add-outline" onPress={importer.start}>
            Add files
          </ActionButton>
        </>
      }
    >
      <CardList
        items={tracks}
        empty={<NoTracks />}
        renderRow={(track) => (
          <TrackCard
            track={track}
            icon="musical-note-outline"
            accessibilityHint="Renames the track"
            onPress={() => setRenaming(track)}
            trailing={
              <GlyphButton
                icon="trash-outline"
                label={`Remove ${track.displayTitle}`}
                onPress={() => setRemoving(track)}
              />
            }
          />
        )}
      />
      {renaming && <RenameTrackDialog track={renaming} onClose={() => setRenaming(null)} />}
      {removing && <RemoveTrackDialog track={removing} onClose={() => setRemoving(null)} />}
    </Page>
  );
}
