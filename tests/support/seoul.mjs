/** The date `day` days after Monday 2027-01-04. */
export function dateOn(day) {
  return new Date(Date.UTC(2027, 0, 4 + day)).toISOString().slice(0, 10);
}

/** The instant of a wall time in Seoul on that date. */
export function seoul(day, time) {
  return Date.parse(`${dateOn(day)}T${time.padEnd(8, ":00")}+09:00`);
}
