// expo-audio's AudioPlaylist on Android, after AudioPlaylist.kt and BaseAudioPlayer.kt, faults included.
// A file's `breaksAt` and `mendsAt` bound seconds that cannot be decoded, and at `stallsAt` it
// buffers for ever. `estimate` is a wrong duration, and with `seeksToTop` every seek lands at 0.

const STATUS_INTERVAL_MS = 500;

export class FakePlaylist {
  #phone;
  #process;
  #focus;
  #listeners = new Map();
  #state = "buffering";
  #playWhenReady = false;
  #intendedPlaying = false;
  #positionMs = 0;
  #stretch = null;
  #timers = [];
  #loading = null;
  #notifiedIndex = 0;
  #volume = 1;
  #released = false;
  #file = null;
  sources;
  currentIndex = 0;
  #resumesWithFocus = false;
  #didAutoAdvance = false;
  lockScreen = null;

  constructor(phone, process, focus, sources) {
    [this.#phone, this.#process, this.#focus] = [phone, process, focus];
    this.sources = [...sources];
    this.#open(phone.loadingMs);
  }

  /** Set when focus was lost briefly, and the module is to resume it. */
  get resumesWithFocus() {
    return this.#resumesWithFocus;
  }

  set resumesWithFocus(value) {
    if (value === this.#resumesWithFocus) return;
    this.#resumesWithFocus = value;
    this.#process.post(0, () => !this.#released && this.#report());
  }

  get isPlaying() {
    return Boolean(this.#stretch);
  }

  get wantsToPlay() {
    return this.#playWhenReady && (this.#state === "ready" || this.#state === "buffering");
  }

  get currentStatus() {
    this.#check();
    const elapsedMs = this.#stretch ? this.#phone.timeline.now - this.#stretch.from : 0;
    return {
      currentIndex: this.currentIndex,
      trackCount: this.sources.length,
      currentTime: (this.#positionMs + elapsedMs) / 1000,
      duration: this.#file?.estimate ?? this.#file?.seconds ?? 0,
      playWhenReady: this.#playWhenReady,
      isInterrupted: this.#resumesWithFocus,
      didAutoAdvance: this.#didAutoAdvance,
      playing: this.#state === "buffering" ? this.#intendedPlaying : this.isPlaying,
      isBuffering: this.#state === "buffering",
      isLoaded: this.#state === "ready" || this.#state === "ended",
      didJustFinish: false,
    };
  }

  get volume() {
    return this.#volume;
  }

  set volume(volume) {
    this.#check();
    this.#volume = volume;
  }

  #check() {
    this.#process.checkAlive();
    if (this.#released) throw new Error("Cannot use shared object that was already released");
  }

  #emit(event, payload) {
    this.#process.post(0, () => this.#listeners.get(event)?.(payload));
  }

  #report(fields) {
    this.#emit("playlistStatusUpdate", { ...this.currentStatus, ...fields });
  }

  /** Ends the stretch that is sounding, if any. */
  silence() {
    if (!this.#stretch) return;
    const until = this.#phone.timeline.now;
    this.#positionMs += until - this.#stretch.from;
    this.#stretch.until = until;
    this.#stretch = null;
    this.#timers.forEach((timer) => this.#phone.timeline.cancel(timer));
  }

  #tick() {
    this.#timers[1] = this.#process.post(STATUS_INTERVAL_MS, () => {
      this.#listeners.get("playlistStatusUpdate")?.(this.currentStatus);
      this.#tick();
    });
  }

  /** Starts or stops the sound to match the state, and reports it. */
  #settle(fields) {
    const shouldSound = this.#playWhenReady && this.#state === "ready";
    if (!shouldSound) this.silence();
    else if (!this.#stretch) {
      const { now } = this.#phone.timeline;
      this.#stretch = {
        from: now,
        until: null,
        track: this.#file.title,
        offset: this.#positionMs / 1000,
      };
      this.#phone.heard.push(this.#stretch);
      const [endsAt, end] = this.#whatEndsTheSound();
      this.#timers[0] = this.#process.post(endsAt * 1000 - this.#positionMs, () => {
        this.silence();
        end();
      });
      this.#tick();
    }
    if (this.#state !== "buffering") this.#intendedPlaying = shouldSound;
    this.#report(fields);
    if (!shouldSound) this.#focus.releaseIfUnused();
  }

  #whatEndsTheSound() {
    const { seconds, breaksAt, mendsAt = Infinity, stallsAt } = this.#file;
    if (breaksAt !== undefined && this.#positionMs < mendsAt * 1000) {
      return [breaksAt, () => this.#fail()];
    }
    if (this.#positionMs <= stallsAt * 1000) return [stallsAt, () => this.#stall()];
    return [seconds, () => this.#runOut()];
  }

  #stall() {
    this.#state = "buffering";
    this.#report();
  }

  #fail() {
    // The player is prepared only once, so it stays idle from here on.
    this.#state = "idle";
    this.#settle({ error: { message: "Source error", code: 2005 } });
  }

  #open(loadingMs) {
    const finishLoading = () => {
      const file = this.#phone.files.open(this.sources[this.currentIndex].uri);
      this.#file = file?.seconds > 0 ? file : null;
      if (!this.#file) return this.#fail();
      this.#positionMs = file.seeksToTop ? 0 : Math.min(this.#positionMs, file.seconds * 1000);
      this.#state = "ready";
      this.#settle();
    };
    this.#phone.timeline.cancel(this.#loading);
    this.#state = "buffering";
    if (loadingMs === null) return finishLoading();
    this.#loading = this.#process.post(loadingMs, finishLoading);
    this.#settle();
  }

  #moveTo(index, positionMs, loadingMs = this.#phone.loadingMs) {
    this.silence();
    if (index !== this.currentIndex)
      [this.#file, this.#didAutoAdvance] = [null, loadingMs === null];
    // Compared with an index that insert and remove leave stale, so the event can go missing.
    if (index !== this.currentIndex && index !== this.#notifiedIndex) {
      this.#emit("trackChanged", { previousIndex: this.#notifiedIndex, currentIndex: index });
      this.#notifiedIndex = index;
    }
    [this.currentIndex, this.#positionMs] = [index, positionMs];
    if (this.#state === "idle") this.#report();
    else this.#open(loadingMs);
  }

  #runOut() {
    if (this.currentIndex + 1 < this.sources.length)
      return this.#moveTo(this.currentIndex + 1, 0, null);
    this.#state = "ended";
    this.#settle({ didJustFinish: true });
  }

  /** What the player does once focus is settled, and what the system does to it. */
  setPlayWhenReady(playWhenReady) {
    this.#playWhenReady = playWhenReady;
    if (playWhenReady) this.resumesWithFocus = false;
    this.#settle();
  }

  /** A headset's or a car's Stop: idle, with no error. */
  stopFromOutside() {
    this.#state = "idle";
    this.#settle();
  }

  addListener(event, listener) {
    this.#listeners.set(event, listener);
    return { remove: () => this.#listeners.delete(event) };
  }

  play() {
    this.#check();
    this.#focus.playWithFocus(this);
  }

  pause() {
    this.#check();
    this.resumesWithFocus = false;
    this.setPlayWhenReady(false);
  }

  skipTo(index) {
    this.#check();
    if (index >= 0 && index < this.sources.length) this.#moveTo(index, 0);
  }

  next() {
    this.skipTo(this.currentIndex + 1);
  }

  previous() {
    this.skipTo(this.currentIndex - 1);
  }

  async seekTo(seconds) {
    this.#check();
    this.#moveTo(this.currentIndex, seconds * 1000);
  }

  add(source) {
    this.insert(source, this.sources.length);
  }

  insert(source, index) {
    this.sources.splice(index, 0, source);
    this.#phone.longestQueue = Math.max(this.#phone.longestQueue, this.sources.length);
    if (index <= this.currentIndex) this.currentIndex += 1;
    this.#report();
  }

  remove(index) {
    if (index === this.currentIndex) throw new Error("This would end the current track");
    if (index < this.currentIndex) this.currentIndex -= 1;
    this.sources.splice(index, 1);
    this.#report();
  }

  setActiveForLockScreen(active, metadata, options) {
    this.#check();
    if (this.lockScreen) throw new Error("This would rebuild the media session");
    this.lockScreen = { metadata, options };
  }

  updateLockScreenMetadata(metadata) {
    if (this.lockScreen) this.lockScreen.metadata = metadata;
  }

  /** Does not stop the sound. */
  destroy() {
    this.lockScreen = null;
    this.#focus.forget(this);
  }

  release() {
    this.#released = true;
    this.#phone.timeline.cancel(this.#loading);
    if (this.isPlaying) throw new Error("Released while it was still sounding");
  }
}
