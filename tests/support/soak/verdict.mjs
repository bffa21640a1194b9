// Judges a life from life.mjs by what the speaker played, with none of the app's code.
import { heardOn, storedSessions, storedValue } from "../phone/scenario.mjs";
import { leftoverFaults } from "./leftoverFaults.mjs";
import { mayLoseMs, outcomeFaults } from "./outcomeFaults.mjs";
import { placeFaults } from "./placeFaults.mjs";
import { roundFaults } from "./roundFaults.mjs";
import { silenceFaults } from "./silenceFaults.mjs";
import { soundFaults } from "./soundFaults.mjs";
import { retell } from "./story.mjs";
import { lengthOf, total } from "./stretches.mjs";
import { when } from "./windows.mjs";

const CHECKS = [
  soundFaults,
  silenceFaults,
  outcomeFaults,
  placeFaults,
  roundFaults,
  leftoverFaults,
];

export function judge(lived) {
  const { phone, log } = lived;
  const heard = heardOn(phone);
  const life = { ...lived, heard, ...retell(lived, heard) };
  const faults = [
    ...phone.misuses,
    ...storedValue(phone, "CrashLog").map(({ at, stack }) => `${at} ${stack}`),
    ...CHECKS.flatMap((check) => check(life))
      .sort((a, b) => a.at - b.at)
      .map(({ at, text }) => `${when(at)} ${text}`),
  ];

  const soundedMs = total(heard, lengthOf);
  const lostMs = soundedMs - total(storedSessions(phone), ({ listenedMs }) => listenedMs);
  // The last session may be running, with its next save still to come.
  if (lostMs < 0 || lostMs > mayLoseMs([...log, { crashed: true, at: 0 }])) {
    faults.push(`${lostMs} ms went unrecorded`);
  }
  return {
    faults,
    windows: life.occurrences.length,
    unsureWindows: life.occurrences.filter(({ isUnsure }) => isUnsure).length,
    events: log.length,
    crashes: log.filter(({ crashed }) => crashed).length,
    soundedMs,
    lostMs,
  };
}
