import { getCalendars } from "expo-localization";
import { offsetAt } from "./zone";

/** A browser does not tell the system's setting. */
function localeUses24Hours() {
  return !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12;
}

export const clock = {
  now: () => Date.now(),
  /** Milliseconds that no change to the clock affects. */
  uptime: () => performance.now(),
  offsetAt,
  uses24Hours: () => getCalendars()[0].uses24hourClock ?? localeUses24Hours(),
  setTimeout: (callback, ms) => setTimeout(callback, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};
