import { useState } from "react";
import { useStored } from "../../hooks/shared/useStored";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import Lettering from "../../ui/Lettering";
import Sheet from "../../ui/Sheet";
import { formatCount } from "../../utils/format";
import TrackChecklist from "../shared/TrackChecklist";

export default function ChooseTracks({ trackIds, onChange }) {
  const { tracks } = useStored();
  const [picked, setPicked] = useState(null);

  /** Tracks that stay keep their order, and new ones follow in the library's. */
  function finish() {
    const inOrder = new Set([...trackIds, ...tracks.map(({ id }) => id)]);
    onChange([...inOrder].filter((id) => picked.has(id)));
    setPicked(null);
  }

  return (
    <ButtonRow align="space-between">
      <Lettering kind="title">
        {trackIds.length > 0 ? formatCount(trackIds.length, "track") : "Tracks"}
      </Lettering>
      <ActionButton icon="musical-notes-outline" onPress={() => setPicked(new Set(trackIds))}>
        Choose tracks
      </ActionButton>
      {picked && (
        <Sheet
          title="Choose tracks"
          onClose={() => setPicked(null)}
          footer={
            <ActionButton
              kind="main"
              onPress={finish}
            >{`Use ${formatCount(picked.size, "track")}`}</ActionButton>
          }
        >
          <TrackChecklist picked={picked} onChange={setPicked} />
        </Sheet>
      )}
    </ButtonRow>
  );
}
