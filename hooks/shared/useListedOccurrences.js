import { useApp } from "../../context/AppContext";
import { occurrencesListedOn } from "../../rules/dayList";
import { useNicknameFilter } from "./useNicknameFilter";
import { useMinute } from "./usePlayback";
import { useStored } from "./useStored";

/** The chosen nickname's occurrences under `date`, switched on or off. */
export function useListedOccurrences(date) {
  const { clock } = useApp().device;
  const [{ schedules }, { outcomes }, now] = [useNicknameFilter(), useStored(), useMinute()];
  return occurrencesListedOn(date, { schedules, outcomes }, now, clock.offsetAt);
}
