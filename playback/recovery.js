import { SECOND_MS } from "../constants/time";
import { isBarelyBegun } from "../rules/place";
import { fileLoads } from "../storage/missingFiles";

const KEEP_TRYING_MS = 15 * SECOND_MS;
const BETWEEN_TRIES_MS = SECOND_MS;
const SAME_POSITION_WITHIN_MS = 3 * SECOND_MS;
export const PAST_DAMAGE_MS = 30 * SECOND_MS;

/** A failure at the very top of a track needs no looking into. */
export function deservesRecovery({ startMs, savedMs }) {
  return startMs >= SECOND_MS || !isBarelyBegun(savedMs);
}

/**
 * Decides what to do about a track that fails part of the way in. A file that no longer loads may
 * be back in a moment; one that loads, and fails twice at one position, is damaged there.
 */
export function createRecovery(device) {
  const { clock } = device;
  let trouble = null;

  const isNear = (aMs, bMs) => Math.abs(aMs - bMs) <= SAME_POSITION_WITHIN_MS;

  return {
    forget() {
      trouble = null;
    },

    /** Resolves to "retry", "skipDamage", "abandon" (it has ended) or "skip" (it is missing). */
    async judge(track, { startMs, savedMs }) {
      if (trouble?.trackId !== track.id || !isNear(trouble.positionMs, startMs)) {
        trouble = { trackId: track.id, positionMs: startMs, since: clock.uptime(), stage: "new" };
      }
      const own = trouble;
      if (await fileLoads(device, track)) {
        if (own.stage === "pastDamage") return "abandon";
        if (own.stage === "new") {
          own.stage = "failedOnce";
          return "retry";
        }
        Object.assign(own, { stage: "pastDamage", positionMs: startMs + PAST_DAMAGE_MS });
        return "skipDamage";
      }
      while (!isBarelyBegun(savedMs) && clock.uptime() - own.since < KEEP_TRYING_MS) {
        await new Promise((resolve) => clock.setTimeout(resolve, BETWEEN_TRIES_MS));
        if (await fileLoads(device, track)) return "retry";
      }
      return "skip";
    },
  };
}
