import { DAY_MINUTES } from "../constants/time";
import { windowMinutes } from "./occurrences";

/**
 * The end that a window gets when its start moves to `startMinute`: the same, unless the start has
 * reached or passed it. Then the window keeps its length.
 */
export function endAfterMovingStart(window, startMinute) {
  const length = windowMinutes(window);
  const laterBy = windowMinutes({ startMinute: window.startMinute, endMinute: startMinute });
  // Every start of an overnight window is past its end on the clock, so it moves the shorter way.
  const isOvernight = window.endMinute < window.startMinute;
  const movesLater = isOvernight ? laterBy <= DAY_MINUTES / 2 : startMinute > window.startMinute;
  const meetsEnd = startMinute === window.endMinute || (movesLater && laterBy > length);
  return length > 0 && meetsEnd ? (startMinute + length) % DAY_MINUTES : window.endMinute;
}
