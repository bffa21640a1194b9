import { useEffect } from "react";
import { MINUTE_MS } from "../../constants/time";
import { useApp } from "../../context/AppContext";
import { totalsByProfile } from "../../rules/listening";
import { recentHistoryNames } from "../../storage/queries";
import { useEmitted } from "./useEmitted";
import { useStored } from "./useStored";
import { useToday } from "./useToday";

/** Recent listening by nickname and date, the running session included. Null while it is read. */
export function useListening() {
  const { store } = useApp();
  const state = useStored();
  const today = useToday();
  const names = recentHistoryNames(today);
  // The totals are in minutes, so the running session redraws them no more often than that.
  useEmitted(store.events, () => {
    const session = store.get().live?.session;
    return session && `${session.state} ${Math.round(session.listenedMs / MINUTE_MS)}`;
  });

  useEffect(() => {
    recentHistoryNames(today).forEach(store.load);
  }, [store, today]);

  if (!names.every((name) => name in state)) return null;
  const { live } = store.get();
  return totalsByProfile([
    ...names.flatMap((name) => state[name]),
    ...(live ? [live.session] : []),
  ]);
}
