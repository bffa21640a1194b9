import { compareNames, tidyName } from "../rules/names";
import { Refusal } from "../utils/Refusal";
import { createImportBatch } from "./importBatch";
import { examine } from "./pickedFiles";
import { matchInLibrary } from "./trackMatching";

const TRIAL_LOADS_AT_ONCE = 8;
// Files are stored in batches, so that a long import that is cut short keeps most of its work.
const FILES_PER_SAVE = 12 * TRIAL_LOADS_AT_ONCE;

function isSound(track) {
  return !track.missing && !track.unplayable;
}

function isUnchanged(track, found) {
  const bothKnown = track.fingerprint && found.fingerprint;
  return (
    track.sizeBytes === found.sizeBytes && !(bothKnown && track.fingerprint !== found.fingerprint)
  );
}

/**
 * Adds picked files to the library, and mends the tracks of those that are in it. Resolves to
 * `{ addedIds, mended, duplicates, failures, trackIds }`: each failure is `{ name, problem }`, and
 * `trackIds` are the pick's tracks, old and new, in the library's order.
 *
 * After `signal` aborts, what was done so far is kept. `askIfSame(trackIds)` is asked about lost
 * tracks that only a name and a size link to a picked file; unless it says yes, those are added.
 */
export async function importFiles(app, picked, { onProgress, signal, askIfSame } = {}) {
  app.store.refuseIfUnread("tracks", "groups");
  const { files } = app.device;
  const batch = createImportBatch(app);
  const report = { mended: 0, duplicates: 0, failures: [] };
  const sorted = [...picked].sort((a, b) => compareNames(a.name, b.name));
  const inPick = {
    names: new Set(picked.map(({ name }) => tidyName(name))),
    uris: new Set(picked.map(({ uri }) => uri)),
  };
  const doubtful = new Map();

  async function admit(examined) {
    if (examined.problem) throw new Refusal(examined.problem);
    const tracks = batch.tracks().filter(({ id }) => !doubtful.has(id));
    const { same, own, moved, perhaps } = await matchInLibrary(files, examined, tracks, inPick);
    if (same) {
      batch.confirm(same, examined);
      report[isSound(same) ? "duplicates" : "mended"] += 1;
    } else if (own) {
      const isFine = isSound(own) && isUnchanged(own, examined.found);
      const wasThere = isFine && (await files.exists(own.uri));
      // Its own address may lack a grant, as after a move to a new phone. A sound copy needs nothing.
      if (wasThere && own.uri !== examined.file.uri) batch.confirm(own, examined);
      else await batch.mend(own, examined, wasThere);
      report[wasThere ? "duplicates" : "mended"] += 1;
    } else if (moved) {
      await batch.mend(moved, examined, false);
      report.mended += 1;
    } else if (perhaps) doubtful.set(perhaps.id, { track: perhaps, examined });
    else await batch.add(examined);
  }

  async function namingFailure({ file }, step) {
    try {
      await step();
    } catch (error) {
      report.failures.push({ name: file.name, problem: error.message });
    }
  }

  async function settleDoubts() {
    const areSame = await askIfSame?.([...doubtful.keys()]);
    for (const { track, examined } of doubtful.values()) {
      if (signal?.aborted) break;
      await namingFailure(examined, async () => {
        if (!areSame) return batch.add(examined);
        await batch.mend(track, examined, false);
        report.mended += 1;
      });
    }
    await batch.save();
  }

  const examineFrom = (start) =>
    Promise.all(sorted.slice(start, start + TRIAL_LOADS_AT_ONCE).map((one) => examine(files, one)));

  let done = 0;
  let upcoming = examineFrom(0);
  while (done < sorted.length && !signal?.aborted) {
    const current = await upcoming;
    done += current.length;
    // The next files load while these are stored.
    upcoming = examineFrom(done);
    for (const examined of current) await namingFailure(examined, () => admit(examined));
    onProgress?.(done, sorted.length);
    if (done % FILES_PER_SAVE === 0) await batch.save();
  }
  await batch.save();
  if (doubtful.size > 0 && !signal?.aborted) await settleDoubts();

  const { addedIds, knownIds } = batch.pick;
  const ids = app.store.get().tracks.map(({ id }) => id);
  const trackIds = ids.filter((id) => addedIds.has(id) || knownIds.has(id));
  return { ...report, addedIds: [...addedIds], trackIds };
}
