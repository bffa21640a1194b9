import { useState } from "react";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import Lettering from "../../ui/Lettering";
import { formatCount } from "../../utils/format";
import ChooseTracksSheet from "./ChooseTracksSheet";

export default function ChooseTracks({ trackIds, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function finish(chosenIds) {
    onChange(chosenIds);
    setIsOpen(false);
  }

  return (
    <ButtonRow align="space-between">
      <Lettering kind="title">
        {trackIds.length > 0 ? formatCount(trackIds.length, "track") : "Tracks"}
      </Lettering>
      <ActionButton icon="musical-notes-outline" onPress={() => setIsOpen(true)}>
        Choose tracks
      </ActionButton>
      {isOpen && (
        <ChooseTracksSheet trackIds={trackIds} onUse={finish} onClose={() => setIsOpen(false)} />
      )}
    </ButtonRow>
  );
}
