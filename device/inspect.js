import { SECOND_MS } from "../constants/time";
import { withTimeLimit } from "../utils/timeLimit";
import { openBytes } from "./fileBytes";
import { fingerprintOf, readSamples } from "./samples";
import { readTags } from "./tags";

const LIMIT_MS = 15 * SECOND_MS;

/**
 * Resolves to `{ fingerprint, album, disc, number }`, without what cannot be learned: some providers
 * hand over a stream that can be played, but has no size and cannot be read out of order.
 */
export async function inspect(file) {
  let source;
  try {
    source = openBytes(file);
    const samples = source.size > 0 && (await withTimeLimit(readSamples(source), LIMIT_MS));
    if (!samples) return {};
    const tags = await withTimeLimit(readTags(source, samples), LIMIT_MS);
    return { fingerprint: fingerprintOf(samples), ...tags };
  } catch {
    return {};
  } finally {
    source?.close();
  }
}
