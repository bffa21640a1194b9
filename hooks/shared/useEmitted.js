import { useCallback, useSyncExternalStore } from "react";

/** The value of `read()`, which redraws the caller when a "change" on `events` alters it. */
export function useEmitted(events, read) {
  const subscribe = useCallback(
    (listener) => {
      events.on("change", listener);
      return () => events.off("change", listener);
    },
    [events],
  );
  return useSyncExternalStore(subscribe, read);
}
