import { useStored } from "../../hooks/shared/useStored";
import Lettering from "../../ui/Lettering";
import { formatCount } from "../../utils/format";

/** Holidays do nothing by themselves, so this says how many schedules heed them. */
export default function HolidayUse() {
  const { schedules } = useStored();
  const skipping = schedules.filter(({ skipHolidays }) => skipHolidays).length;
  return (
    <Lettering>
      {skipping === 0
        ? "No schedule skips holidays. Switch on “Skip holidays” in each one that should."
        : `${skipping} of ${formatCount(schedules.length, "schedule")} ${skipping === 1 ? "skips" : "skip"} holidays.`}
    </Lettering>
  );
}
