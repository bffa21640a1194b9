import { useState } from "react";
import { useEdit } from "../../hooks/shared/useEdit";
import { useNowPlaying } from "../../hooks/shared/usePlayback";
import { useStored } from "../../hooks/shared/useStored";
import { useToday } from "../../hooks/shared/useToday";
import { unseenTrouble } from "../../rules/cardStatus";
import { markOutcomesSeen } from "../../storage/occurrenceEdits";
import { nicknameOf, scheduleTitle } from "../../storage/queries";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import Notice from "../../ui/Notice";
import { formatCount } from "../../utils/format";
import { byId } from "../../utils/rows";
import OutcomeRow from "../shared/OutcomeRow";

const SHOWN_AT_FIRST = 2;
const SHOWN_PER_TAP = 10;

/** Every nickname's windows that the phone let down, until the parent has seen them. */
export default function TroubleNotice() {
  const edit = useEdit();
  const [state, nowPlaying, today] = [useStored(), useNowPlaying(), useToday()];
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  const trouble = unseenTrouble(state.outcomes, nowPlaying, today);
  if (trouble.length === 0) return null;

  const hiddenCount = trouble.length - shownCount;

  function whose({ scheduleId }) {
    const schedule = byId(state.schedules).get(scheduleId);
    if (!schedule?.name) return schedule && scheduleTitle(state, schedule);
    return `${nicknameOf(state, schedule.profileId)} · ${schedule.name}`;
  }

  async function markSeen() {
    const ids = trouble.map(({ id }) => id);
    if (await edit((app) => markOutcomesSeen(app, ids))) setShownCount(SHOWN_AT_FIRST);
  }

  return (
    <Notice
      tone="trouble"
      title={`${formatCount(trouble.length, "session")} didn't play as planned`}
    >
      {trouble.slice(0, shownCount).map((outcome) => (
        <OutcomeRow key={outcome.id} outcome={outcome} whose={whose(outcome)} />
      ))}
      <ButtonRow align="flex-end">
        {hiddenCount > 0 && (
          <ActionButton kind="quiet" onPress={() => setShownCount(shownCount + SHOWN_PER_TAP)}>
            {`Show ${Math.min(hiddenCount, SHOWN_PER_TAP)} more`}
          </ActionButton>
        )}
        <ActionButton onPress={markSeen}>Dismiss</ActionButton>
      </ButtonRow>
    </Notice>
  );
}
