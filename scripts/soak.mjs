// Usage: npm run -s soak -- [DAYS] [SEED]
import { installPackages } from "./lib/commands.mjs";

installPackages();
const { liveRandomDays } = await import("../tests/support/soak/life.mjs");
const { judge } = await import("../tests/support/soak/verdict.mjs");

const [days = 1000, seed = 1] = process.argv.slice(2).map(Number);
const { faults, windows, unsureWindows, events, crashes, soundedMs, lostMs } = judge(
  await liveRandomDays(days, seed),
);

for (const fault of faults) console.log(fault);
console.log(
  `${days} days, ${windows} windows (${unsureWindows} judged loosely), ${events} events, ${crashes} crashes, ` +
    `${Math.round(soundedMs / 3_600_000)} h of sound, ${Math.round(lostMs / 1000)} s unrecorded, ` +
    `${faults.length} faults`,
);
process.exitCode = faults.length > 0 ? 1 : 0;
