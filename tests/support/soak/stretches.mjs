// Looks things up by time in what the speaker played, and in other lists that are in time order.

export const total = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);

export const lengthOf = ({ from, until }) => until - from;

/** The index of the first item that `isLate`, where all that follow it are late too. */
export function firstIndex(items, isLate) {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isLate(items[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The parts of `stretches` that lie between two instants. */
export function within(stretches, from, until) {
  if (until <= from) return [];
  return stretches
    .slice(
      firstIndex(stretches, (one) => one.until > from),
      firstIndex(stretches, (one) => one.from >= until),
    )
    .map((one) => ({ ...one, from: Math.max(one.from, from), until: Math.min(one.until, until) }));
}

/** The times between two instants that `stretches` leave free. */
export function gapsIn(stretches, from, until) {
  const parts = within(stretches, from, until);
  return [...parts, { from: until }]
    .map((next, index) => ({ from: parts[index - 1]?.until ?? from, until: next.from }))
    .filter((gap) => lengthOf(gap) > 0);
}

/** The items whose `at` is between two instants, both included. */
export function between(items, from, until) {
  return items.slice(
    firstIndex(items, ({ at }) => at >= from),
    firstIndex(items, ({ at }) => at > until),
  );
}
