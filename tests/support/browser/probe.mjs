/**
 * Runs in the page before the app. It watches every audio element, and gives the page a clock that
 * runs in real time from `startsAt` and can be moved, also across reloads.
 */
export function installProbe(startsAt) {
  const RealDate = Date;
  const realUptime = performance.now.bind(performance);
  const elements = new Set();
  let skippedMs = 0;
  let hesitatedMs = 0;
  sessionStorage.clockError ??= startsAt - RealDate.now();
  let clockError = Number(sessionStorage.clockError);

  const now = () => RealDate.now() + clockError;
  function moveClock(ms) {
    clockError += ms;
    sessionStorage.clockError = clockError;
  }

  window.Date = class extends RealDate {
    constructor(...values) {
      super(...(values.length > 0 ? values : [now()]));
    }

    static now = now;
  };
  performance.now = () => realUptime() + skippedMs;

  const realStamp = Object.getOwnPropertyDescriptor(Event.prototype, "timeStamp").get;
  Object.defineProperty(Event.prototype, "timeStamp", {
    get() {
      return realStamp.call(this) + hesitatedMs;
    },
  });

  const sounding = () => [...elements].find((audio) => !audio.paused && audio.readyState >= 3);
  const probe = {
    /** Each start of sound: the lock screen's title just after it, and the offset in seconds. */
    starts: [],
    setClock: (instant) => moveClock(instant - now()),

    /** Dates later input a second on, so that it makes no double tap with what came before. */
    hesitate: () => (hesitatedMs += 1000),

    /** Makes one request of the app's "collections" or "files" table in IndexedDB. */
    inTable(table, request) {
      const name = `audio-playback-scheduler${table === "files" ? "-files" : ""}`;
      return new Promise((resolve) => {
        indexedDB.open(name).onsuccess = ({ target: { result: database } }) => {
          const transaction = database.transaction(table, "readwrite");
          const asked = request(transaction.objectStore(table));
          transaction.oncomplete = () => resolve(asked?.result);
        };
      });
    },

    stored: (key) => probe.inTable("collections", (table) => table.get(key)),

    sound() {
      const audio = sounding();
      const title = navigator.mediaSession.metadata?.title;
      return audio ? { title, seconds: audio.currentTime, volume: audio.volume } : null;
    },

    /** Skips ahead by up to `ms`, but not into the track's last second. Returns how far it went. */
    skipWithinTrack(ms) {
      const audio = sounding();
      const skipped = audio ? Math.min(ms, (audio.duration - audio.currentTime - 1) * 1000) : 0;
      if (skipped <= 0) return 0;
      probe.skipAhead(Math.ceil(skipped));
      return Math.ceil(skipped);
    },

    /** Time passes for the clock and the sound alike, within one track. */
    skipAhead(ms) {
      moveClock(ms);
      skippedMs += ms;
      sounding().currentTime += ms / 1000;
    },
  };

  const realPlay = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function play() {
    if (!elements.has(this)) {
      elements.add(this);
      const start = { offset: this.currentTime, askedAt: now() };
      const record = () => {
        probe.starts.push(start);
        setTimeout(() => (start.title = navigator.mediaSession.metadata?.title), 150);
        const watch = setInterval(() => {
          if (this.currentTime <= start.offset && !this.paused) return;
          start.advancingAt = now();
          clearInterval(watch);
        }, 2);
      };
      this.addEventListener("playing", record, { once: true });
      // Captured, so that it runs before the app's own handler moves on.
      this.addEventListener("ended", () => (start.endedAt = now()), true);
    }
    return realPlay.call(this);
  };
  window.probe = probe;
}
