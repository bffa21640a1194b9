/** Watches the phone's writes: for outcomes, for badges, and for what a crash would lose. */
export function watchWrites(phone) {
  const { keyValue, timeline } = phone;
  const { multiSet } = keyValue;
  const outcomes = new Map();
  const badges = [];
  let landed = null;
  let underWay = null;

  function noteOutcomes(rows, madeAfter) {
    for (const { scheduleId, date, startMinute, result, heardMs, cause } of rows) {
      const key = `${scheduleId} ${date} ${startMinute}`;
      if (!outcomes.has(key)) outcomes.set(key, { scheduleId, date, startMinute, versions: [] });
      const { versions } = outcomes.get(key);
      const last = versions.at(-1);
      if (last?.result === result && last.heardMs === heardMs && last.cause === cause) continue;
      versions.push({ result, heardMs, cause, madeAfter });
    }
  }

  function noteBadges(rows) {
    const gone = rows.filter(({ missing, unplayable }) => missing && !unplayable);
    badges.push({ at: timeline.now, tracks: gone.map(({ displayTitle }) => displayTitle) });
  }

  keyValue.multiSet = async (pairs) => {
    const begunAt = timeline.now;
    const waitedFor = landed?.at === begunAt ? landed : null;
    const own = {
      begunAt,
      // A write that waited for another holds whatever happened while that one was under way.
      madeAfter: waitedFor?.begunAt ?? begunAt,
      isFromScreen:
        !phone.serviceIsRunning() && (phone.process.onScreen || waitedFor?.isFromScreen),
    };
    // The fake ends a process as soon as its screen is left, which would be a kill with no log entry.
    [underWay, phone.keepsIdleProcess] = [own, Boolean(own.isFromScreen)];
    await multiSet(pairs);
    if (timeline.now > begunAt) landed = { ...own, at: timeline.now };
    [underWay, phone.keepsIdleProcess] = [null, false];
    for (const [key, text] of pairs) {
      if (key === "Outcome") noteOutcomes(JSON.parse(text), own.madeAfter);
      if (key === "Track") noteBadges(JSON.parse(text));
    }
  };

  return {
    /** The store keeps only recent outcomes. These are all, as `{ ...identity, versions }`. */
    outcomes: () => [...outcomes.values()],

    /** `{ at, tracks }` for each write of the library, with the tracks that it says have gone. */
    badges,

    /** For a crash: since when changes have gone unwritten, if storage is behind. */
    cutOff() {
      const since = underWay?.madeAfter;
      [underWay, phone.keepsIdleProcess] = [null, false];
      return since;
    },
  };
}
