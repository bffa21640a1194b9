export const lifecycle = {
  /** Resolves when no other tab has the app open. The lock is held until this tab closes. */
  becomeOnlyInstance() {
    return new Promise((resolve) => {
      navigator.locks.request("audio-playback-scheduler", () => {
        resolve();
        return new Promise(() => {});
      });
    });
  },

  // A tab in the background still keeps its banners for the user's return.
  isOnScreen: () => true,

  onReturn(listener) {
    const onChange = () => document.visibilityState === "visible" && listener();
    document.addEventListener("visibilitychange", onChange);
    return () => document.removeEventListener("visibilitychange", onChange);
  },

  askBeforeClosing() {
    const ask = (event) => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  },

  onUncaughtError(record) {
    window.addEventListener("error", (event) => record(event.error ?? event.message));
    window.addEventListener("unhandledrejection", (event) => record(event.reason));
  },
};
