const QUARTER_HOUR_MS = 15 * 60 * 1000;
const readers = new Map();

/** Returns a function from an instant to the zone's UTC offset in minutes. */
export function offsetsIn(timeZone) {
  if (!readers.has(timeZone)) {
    const { format } = new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "longOffset" });
    const known = new Map();
    readers.set(timeZone, (instant) => {
      // Every zone in use changes its offset on a quarter hour.
      const quarter = Math.floor(instant / QUARTER_HOUR_MS);
      if (!known.has(quarter)) {
        const [, sign, hours = 0, minutes = 0] = format(instant).match(/GMT(?:(.)(\d+):(\d+))?/);
        known.set(quarter, (sign && sign !== "+" ? -1 : 1) * (hours * 60 + Number(minutes)));
      }
      return known.get(quarter);
    });
  }
  return readers.get(timeZone);
}
