// The first tap of a double tap may close a dialog, leave a screen or delete a row. The second then
// lands on a control that the user never aimed at, and must do nothing.
import { TOUCH_SIZE } from "../constants/spacing";

const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_REACH = TOUCH_SIZE / 2;

/** Where and when a finger touched, or null for a key or a screen reader's action. */
export function touchOf(event) {
  const { pageX, pageY, timestamp, timeStamp } = event?.nativeEvent ?? {};
  // The event's own time, since a busy app handles the second tap late.
  return pageX || pageY ? { x: pageX, y: pageY, atMs: timestamp ?? timeStamp } : null;
}

/** Whether `tap` repeats `earlier` in time and place, but on another control. */
export function fallsThrough(earlier, tap) {
  return (
    tap.control !== earlier.control &&
    Math.abs(tap.atMs - earlier.atMs) < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - earlier.x, tap.y - earlier.y) < DOUBLE_TAP_REACH
  );
}
