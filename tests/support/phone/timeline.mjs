/** True time, which moves only when told to, and the things that are to happen in it. */
export function createTimeline(start) {
  const pending = [];
  return {
    now: start,

    /** Things due at one instant happen in the order in which they were added. */
    after(ms, action) {
      const entry = { at: this.now + Math.max(0, ms), action };
      const index = pending.findIndex((other) => other.at > entry.at);
      pending.splice(index < 0 ? pending.length : index, 0, entry);
      return entry;
    },

    cancel(entry) {
      const index = pending.indexOf(entry);
      if (index >= 0) pending.splice(index, 1);
    },

    nextInstant: () => pending[0].at,

    hasDueNow() {
      return pending[0]?.at <= this.now;
    },

    /** Runs the next thing due by `until`. When there is none, moves to `until` and returns false. */
    step(until) {
      const entry = pending[0]?.at <= until ? pending.shift() : null;
      this.now = entry ? entry.at : Math.max(this.now, until);
      entry?.action();
      return Boolean(entry);
    },
  };
}
