import { useApp } from "../../context/AppContext";
import { listIdsBehind, previewOf } from "../../storage/draftPreview";
import { schedulesBehind } from "../../storage/scheduleDrafts";
import { useLists } from "../shared/useLists";
import { useNowPlaying } from "../shared/usePlayback";
import { useStored } from "../shared/useStored";

/**
 * What `derive(preview, state)` makes of the draft's place, as for `useLists`. The preview is that of
 * storage/draftPreview.js, and says too whether the place `isInUse` by what is playing, and
 * whether its track `isPlaying` and will go on through a save.
 */
export function usePreview(draft, derive) {
  const { clock } = useApp().device;
  const [stored, nowPlaying] = [useStored(), useNowPlaying()];
  const own = schedulesBehind(stored, draft);
  const isInUse =
    Boolean(nowPlaying?.listId) && nowPlaying.listId === (own.partner ?? own.stored)?.listId;
  return useLists(listIdsBehind(stored, draft), (state) => {
    const preview = previewOf(state, draft, clock.now());
    const isPlaying =
      isInUse && draft.placeMoves.length === 0 && preview.trackId === nowPlaying.trackId;
    return derive({ ...preview, isInUse, isPlaying }, state);
  });
}
