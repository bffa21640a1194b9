// iOS cannot start sound from a closed app, so each window gets a notification that opens the app.
import { notifications } from "./notices";

// iOS keeps only the first 64.
const MOST_PENDING = 60;
const PREFIX = "window-";

export const alarms = {
  areQuietWakesPunctual: () => true,

  async setPlan({ windows }) {
    const api = notifications();
    const starts = windows.map(({ start }) => start).filter((start) => start > Date.now());
    const wanted = new Map(starts.slice(0, MOST_PENDING).map((start) => [PREFIX + start, start]));
    for (const { identifier } of await api.getAllScheduledNotificationsAsync()) {
      if (!wanted.delete(identifier)) await api.cancelScheduledNotificationAsync(identifier);
    }
    for (const [identifier, date] of wanted) {
      await api.scheduleNotificationAsync({
        identifier,
        content: { title: "Tap to play", body: "It's listening time.", sound: true },
        trigger: { type: api.SchedulableTriggerInputTypes.DATE, date },
      });
    }
  },

  acknowledgeWake() {},
  setPrompt() {},
  takePromptTap: () => false,

  /** The tap brings the app to the front, which is signal enough. An open app needs no prompt. */
  onSignal() {
    notifications().setNotificationHandler({
      async handleNotification({ request }) {
        const show = !request.identifier.startsWith(PREFIX);
        return {
          shouldShowBanner: show,
          shouldShowList: show,
          shouldPlaySound: false,
          shouldSetBadge: false,
        };
      },
    });
  },
};
