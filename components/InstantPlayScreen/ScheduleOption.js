import { useApp } from "../../context/AppContext";
import { useLists } from "../../hooks/shared/useLists";
import { useStored } from "../../hooks/shared/useStored";
import { listOf } from "../../storage/lists";
import { nicknameOf, scheduleTitle, trackIdsOf } from "../../storage/queries";
import RowCard from "../../ui/RowCard";
import { formatCount, formatTimeRange, formatWeekdays } from "../../utils/format";
import { describePlace } from "../shared/describePlace";
import PlaceSummary from "../shared/PlaceSummary";

/** A schedule to play from. */
export default function ScheduleOption({ schedule, isChosen, showsPlace, onPress }) {
  const { clock } = useApp().device;
  const state = useStored();
  const place = useLists([showsPlace && schedule.listId], (all) =>
    showsPlace
      ? describePlace(all, listOf(all, schedule), schedule, { namesRandomTrack: true })
      : null,
  );
  const tracks = formatCount(trackIdsOf(state, schedule.id).length, "track");
  const when = `${formatWeekdays(schedule.weekdays)}, ${formatTimeRange(schedule, clock.uses24Hours())}`;
  return (
    <RowCard
      role="radio"
      aria-checked={isChosen}
      tone={isChosen ? "active" : "plain"}
      icon={isChosen ? "radio-button-on" : "radio-button-off"}
      title={scheduleTitle(state, schedule)}
      subtitle={`${nicknameOf(state, schedule.profileId)} · ${tracks}\n${when}`}
      onPress={onPress}
    >
      {place && <PlaceSummary place={place} />}
    </RowCard>
  );
}
