/** Watches the phone's writes, for every version of each outcome and for what a crash would lose. */
export function watchWrites({ keyValue, timeline }) {
  const { multiSet } = keyValue;
  const outcomes = new Map();
  let landed = { begunAt: -Infinity, at: -Infinity };
  let underWay = null;

  function noteOutcomes(text, madeAfter) {
    for (const { scheduleId, date, startMinute, result, heardMs, cause } of JSON.parse(text)) {
      const key = `${scheduleId} ${date} ${startMinute}`;
      if (!outcomes.has(key)) outcomes.set(key, { scheduleId, date, startMinute, versions: [] });
      const { versions } = outcomes.get(key);
      const last = versions.at(-1);
      if (last?.result === result && last.heardMs === heardMs && last.cause === cause) continue;
      versions.push({ result, heardMs, cause, madeAfter });
    }
  }

  keyValue.multiSet = async (pairs) => {
    const begunAt = timeline.now;
    // A write that waited for another holds whatever happened while that one was under way.
    const madeAfter = landed.at === begunAt ? landed.begunAt : begunAt;
    underWay = { madeAfter };
    await multiSet(pairs);
    if (timeline.now > begunAt) landed = { begunAt, at: timeline.now };
    underWay = null;
    const text = new Map(pairs).get("Outcome");
    if (text) noteOutcomes(text, madeAfter);
  };

  return {
    /** The store keeps only recent outcomes. These are all, as `{ ...identity, versions }`. */
    outcomes: () => [...outcomes.values()],

    /** For a crash: since when changes have gone unwritten, if storage is behind. */
    cutOff() {
      const since = underWay?.madeAfter;
      underWay = null;
      return since;
    },
  };
}
