import { useState } from "react";
import ActionButton from "../../ui/ActionButton";
import Sheet from "../../ui/Sheet";
import { formatCount } from "../../utils/format";
import TrackChecklist from "../shared/TrackChecklist";

/** The ticks live and end with the sheet, so an import that outlasts it changes nothing here. */
export default function ChooseTracksSheet({ trackIds, onUse, onClose }) {
  const [ticked, setTicked] = useState(() => new Set(trackIds));
  return (
    <Sheet
      title="Choose tracks"
      onClose={onClose}
      footer={
        <ActionButton kind="main" onPress={() => onUse([...ticked])}>
          {`Use ${formatCount(ticked.size, "track")}`}
        </ActionButton>
      }
    >
      <TrackChecklist ticked={ticked} onChange={setTicked} />
    </Sheet>
  );
}
