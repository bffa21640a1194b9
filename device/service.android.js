// The one foreground service, react-native-background-actions'. It lives as long as its task is pending.
import { AppRegistry } from "react-native";
import { SECOND_MS } from "../constants/time";
import { PlaybackWake } from "./playbackWake";

const TASK_NAME = "ScheduledPlayback";
// A start that Android refuses gives no sign, so it is asked for again after a while.
const ASK_AGAIN_MS = 10 * SECOND_MS;

let pendingTasks = [];
let askedAt = -Infinity;
let shownNotice = null;

export const service = {
  registerTask: (task) => AppRegistry.registerHeadlessTask(TASK_NAME, () => task),

  isRunning: () => pendingTasks.length > 0,

  /** Takes charge of a task that has just begun. Every start replaces the notification. */
  adopt(finishTask) {
    pendingTasks.push(finishTask);
    shownNotice = null;
    PlaybackWake.setTaskRunning(true);
  },

  /** With a `stopLabel` of null, the notification has no buttons. */
  hold({ title, text, stopLabel }) {
    if (!service.isRunning()) {
      if (performance.now() - askedAt < ASK_AGAIN_MS) return;
      askedAt = performance.now();
      PlaybackWake.startService();
      return;
    }
    const notice = JSON.stringify([title, text, stopLabel]);
    if (notice !== shownNotice) PlaybackWake.showSessionNotice(title, text, stopLabel);
    shownNotice = notice;
  },

  release() {
    const tasks = pendingTasks;
    [pendingTasks, askedAt] = [[], -Infinity];
    for (const finishTask of tasks) finishTask();
    if (tasks.length > 0) PlaybackWake.setTaskRunning(false);
  },
};
