import { useEffect } from "react";
import { useApp } from "../../context/AppContext";
import { summarise, totalsByProfile } from "../../rules/listening";
import { recentHistoryNames } from "../../storage/queries";
import { perCollection } from "../../utils/rows";
import { useEmitted } from "./useEmitted";
import { useStored } from "./useStored";
import { useToday } from "./useToday";

/** A month's sessions as one row for each nickname. */
const condensed = perCollection((sessions) =>
  Array.from(totalsByProfile(sessions), ([profileId, listenedByDate]) => ({
    profileId,
    listenedByDate,
  })),
);

function recentTotals(state, today) {
  const months = recentHistoryNames(today).map((name) => state[name]);
  if (!months.every(Boolean)) return null;
  return totalsByProfile([...months.flatMap(condensed), ...state.openSessions]);
}

/** Changes just when a running session moves one of its nickname's figures. */
function runningFigures(state, today) {
  const totals = recentTotals(state, today);
  if (!totals) return null;
  return JSON.stringify(
    state.openSessions.map(({ profileId }) => summarise(totals.get(profileId), today)),
  );
}

/** Recent listening by nickname and date, the running session included. Null while it is read. */
export function useListening() {
  const { store } = useApp();
  const today = useToday();
  useStored();
  useEmitted(store.events, () => runningFigures(store.get(), today));

  useEffect(() => {
    store.load(...recentHistoryNames(today));
  }, [store, today]);

  return recentTotals(store.get(), today);
}
