import { useEffect, useState } from "react";
import { useApp } from "../../context/AppContext";
import { useStartImport } from "../../hooks/shared/useImport";
import { refreshMissingBadges } from "../../storage/missingFiles";
import ActionButton from "../../ui/ActionButton";
import GlyphButton from "../../ui/GlyphButton";
import Page from "../../ui/Page";
import GroupCard from "../shared/GroupCard";
import GroupedTracks from "../shared/GroupedTracks";
import ImportStatus from "../shared/ImportStatus";
import TrackCard from "../shared/TrackCard";
import RemoveDialog from "./RemoveDialog";
import RenameDialog from "./RenameDialog";

export default function Library() {
  const startImport = useStartImport();
  const [renaming, setRenaming] = useState(null);
  const [removing, setRemoving] = useState(null);
  const app = useApp();

  useEffect(() => {
    refreshMissingBadges(app).catch((error) => app.crashReporter.record(error));
  }, [app]);

  const removeButton = (name, subject) => (
    <GlyphButton
      icon="trash-outline"
      label={`Remove ${name}`}
      onPress={() => setRemoving(subject)}
    />
  );

  return (
    <Page
      footer={
        <>
          <ImportStatus />
          <ActionButton kind="main" icon="add-outline" onPress={startImport}>
            Add files
          </ActionButton>
        </>
      }
    >
      <GroupedTracks
        renderGroup={({ group, tracks, isOpen, toggle }) => (
          <GroupCard
            group={group}
            tracks={tracks}
            icon={isOpen ? "chevron-down-outline" : "chevron-forward-outline"}
            aria-expanded={isOpen}
            onPress={toggle}
            trailing={removeButton(group.name, { group })}
          >
            {isOpen && (
              <ActionButton icon="pencil-outline" onPress={() => setRenaming({ group })}>
                Rename group
              </ActionButton>
            )}
          </GroupCard>
        )}
        renderTrack={({ track, underGroup }) => (
          <TrackCard
            trackId={track.id}
            underGroup={underGroup}
            icon="musical-note-outline"
            accessibilityHint="Renames the track"
            onPress={() => setRenaming({ track })}
            trailing={removeButton(track.displayTitle, { track })}
          />
        )}
      />
      {renaming && <RenameDialog {...renaming} onClose={() => setRenaming(null)} />}
      {removing && <RemoveDialog {...removing} onClose={() => setRemoving(null)} />}
    </Page>
  );
}
