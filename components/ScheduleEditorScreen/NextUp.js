import { useApp } from "../../context/AppContext";
import { useEmitted } from "../../hooks/shared/useEmitted";
import { drawFor, liveListOf } from "../../storage/queries";
import { listAfterEdit, START_OVER } from "../../storage/scheduleEdits";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import Lettering from "../../ui/Lettering";
import Notice from "../../ui/Notice";
import { byId } from "../../utils/rows";
import { describePlace } from "../shared/describePlace";

// The preview needs a draw but must not flicker between redraws. Saving draws for real.
const STEADY_DRAW = () => 0.999;

/** What will play next once the draft is saved. */
export default function NextUp({ draft, onChange }) {
  const { store } = useApp();
  const state = useEmitted(store.events, store.get);
  const stored = byId(state.schedules).get(draft.id);
  const list = listAfterEdit(
    stored && liveListOf(state, stored),
    draft,
    drawFor(state, STEADY_DRAW),
  );

  return (
    <Notice
      tone="active"
      icon="bookmark-outline"
      title="Place in the list"
      message={describePlace(state, list, { namesRandomTrack: true })}
    >
      <Lettering kind="cardNote">Tap a track to play it next or to move it.</Lettering>
      <ButtonRow>
        {draft.newPlace ? (
          <ActionButton onPress={() => onChange(null)}>Keep the old place</ActionButton>
        ) : (
          stored && <ActionButton onPress={() => onChange(START_OVER)}>Start over</ActionButton>
        )}
      </ButtonRow>
    </Notice>
  );
}
