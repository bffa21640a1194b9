import { useRef } from "react";
import { useTapGuard } from "./useTapGuard";

/**
 * The tap guard for a switch or a slider, which gives a value and not where it was touched. Spread
 * `frame` on a View around it, and act on the value only if `wasMeant()`.
 */
export function useFramedTapGuard() {
  const guarded = useTapGuard();
  const touchStart = useRef(null);
  return {
    frame: {
      onStartShouldSetResponderCapture({ nativeEvent }) {
        touchStart.current = { nativeEvent };
        return false;
      },
    },

    wasMeant() {
      const event = touchStart.current;
      touchStart.current = null;
      return guarded(() => true)(event);
    },
  };
}
