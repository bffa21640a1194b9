// What `device.alarms.onSignal` can report. The Kotlin module sends the same words.
export const SIGNALS = {
  wake: "wake",
  restart: "restart",
  stop: "stop",
  unplugged: "unplugged",
};
