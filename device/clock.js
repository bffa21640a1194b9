import { getCalendars } from "expo-localization";
import { offsetAt } from "./zone";

export const clock = {
  now: () => Date.now(),
  /** Milliseconds that no change to the clock affects. */
  uptime: () => performance.now(),
  offsetAt,
  uses24Hours: () => getCalendars()[0].uses24hourClock ?? true,
  setTimeout: (callback, ms) => setTimeout(callback, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};
