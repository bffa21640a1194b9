// How a card shows each status of rules/cardStatus.js. Every result of an outcome has an icon of
// its own, since the marks of past days have no words.
export const STATUSES = {
  upcoming: { label: "upcoming", icon: "alarm-outline", tone: "plain" },
  playing: { label: "playing", icon: "volume-high-outline", tone: "active" },
  paused: { label: "paused", icon: "pause-outline", tone: "held" },
  waiting: { label: "on a call", icon: "call-outline", tone: "held" },
  communication: { label: "on a call", icon: "call-outline", tone: "held" },
  interrupted: { label: "interrupted", icon: "pause-outline", tone: "held" },
  partly: { label: "partly", icon: "contrast-outline", tone: "held" },
  blocked: { label: "tap to play", icon: "hand-left-outline", tone: "held" },
  played: { label: "played", icon: "checkmark-outline", tone: "done" },
  stopped: { label: "stopped", icon: "stop-outline", tone: "resting" },
  skipped: { label: "skipped", icon: "play-skip-forward-outline", tone: "resting" },
  holiday: { label: "holiday", icon: "sunny-outline", tone: "resting" },
  silent: { label: "silent mode", icon: "notifications-off-outline", tone: "resting" },
  off: { label: "off", icon: "power-outline", tone: "resting" },
  passed: { label: "from next time", icon: "time-outline", tone: "plain" },
  failed: { label: "files not found", icon: "alert-circle-outline", tone: "trouble" },
  missed: { label: "missed", icon: "close-outline", tone: "trouble" },
};
