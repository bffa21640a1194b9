import { useLists } from "../../hooks/shared/useLists";
import { useStored } from "../../hooks/shared/useStored";
import { moveContext } from "../../storage/lists";
import { listAfterEdit, schedulesBehind } from "../../storage/scheduleDrafts";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import Lettering from "../../ui/Lettering";
import Notice from "../../ui/Notice";
import { describePlace } from "../shared/describePlace";

// The preview needs a draw but must not flicker between redraws. Saving draws for real.
const STEADY_DRAW = () => 0.999;

/** What will play next once the draft is saved. */
export default function NextUp({ draft, onChange }) {
  const { stored, source } = schedulesBehind(useStored(), draft);
  const place = useLists([stored?.listId, source?.listId], (state) => {
    const list = listAfterEdit(state, draft, moveContext(state, 0, STEADY_DRAW));
    return describePlace(state, list, { namesRandomTrack: true });
  });

  return (
    <Notice tone="active" icon="bookmark-outline" title="Place in the list" message={place}>
      <Lettering kind="cardNote">Tap a track to play it next or to move it.</Lettering>
      <ButtonRow>
        {draft.placeMoves.length > 0 ? (
          <ActionButton onPress={() => onChange([])}>Keep the old place</ActionButton>
        ) : (
          stored && (
            <ActionButton onPress={() => onChange([{ type: "startOver" }])}>
              Start over
            </ActionButton>
          )
        )}
      </ButtonRow>
    </Notice>
  );
}
