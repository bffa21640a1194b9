import { TONES } from "../../constants/palette";
import { STATUSES } from "../../constants/statuses";
import { useApp } from "../../context/AppContext";
import { useCardActions } from "../../hooks/shared/useCardActions";
import { useLists } from "../../hooks/shared/useLists";
import { useMinute, useNowPlaying } from "../../hooks/shared/usePlayback";
import { useStored } from "../../hooks/shared/useStored";
import { useToday } from "../../hooks/shared/useToday";
import { cardActionsOf } from "../../rules/cardActions";
import { cardStatusOf, isPlayingNow } from "../../rules/cardStatus";
import { listOf } from "../../storage/lists";
import { nicknameOf, scheduleTitle, trackIdsOf } from "../../storage/queries";
import Lettering from "../../ui/Lettering";
import RowCard from "../../ui/RowCard";
import { formatCount, formatTimeOfDay } from "../../utils/format";
import { byId } from "../../utils/rows";
import CardFoot from "./CardFoot";
import CardTime from "./CardTime";
import { describeOccurrence } from "./describeOccurrence";
import { describePlace } from "./describePlace";
import PlaceSummary from "./PlaceSummary";

/** One occurrence of a schedule. `children` go at its very foot. */
export default function ScheduleCard({ occurrence, opensPlayer, children }) {
  const { clock } = useApp().device;
  const [state, nowPlaying, now, today] = [useStored(), useNowPlaying(), useMinute(), useToday()];
  const { actions, triedAtMinute } = useCardActions(occurrence);
  const { schedule } = occurrence;
  const isPlaying = nowPlaying?.listId === schedule.listId;
  const place = useLists([schedule.listId], (all) =>
    describePlace(all, listOf(all, schedule), schedule, { isPlaying }),
  );

  const status = cardStatusOf(occurrence, state, nowPlaying, now);
  const { tone, icon } = STATUSES[status];
  const offered = cardActionsOf(occurrence, status, { nowPlaying, now, today });
  const { pill, dates, explanation } = describeOccurrence(
    occurrence,
    status,
    state.outcomes,
    today,
  );
  const note =
    offered.includes("tryAgain") && triedAtMinute !== null
      ? `Looked again at ${formatTimeOfDay(triedAtMinute, clock.uses24Hours())}. It plays once a file is back.`
      : explanation;
  const tracks = formatCount(trackIdsOf(state, schedule.id).length, "track");
  const onTitle =
    opensPlayer && isPlayingNow(occurrence, nowPlaying) ? actions.openPlayer : actions.edit;

  return (
    <RowCard
      tone={tone}
      icon={icon}
      title={scheduleTitle(state, schedule)}
      subtitle={`${nicknameOf(state, schedule.profileId)} · ${tracks}`}
      dot={byId(state.profiles).get(schedule.profileId)?.colorHex}
      figure={<CardTime schedule={schedule} />}
      pill={pill}
      onPress={onTitle.onPress}
    >
      {dates && <Lettering kind="title">{dates}</Lettering>}
      {note ? <Lettering style={{ color: TONES[tone].accent }}>{note}</Lettering> : null}
      <PlaceSummary place={place} />
      <CardFoot schedule={schedule} actions={offered.map((name) => actions[name])} />
      {children}
    </RowCard>
  );
}
