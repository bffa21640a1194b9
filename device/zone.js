/** The zone's UTC offset at an instant, in minutes. */
export function offsetAt(instant) {
  return -new Date(instant).getTimezoneOffset();
}
