import { positionIn, resumePoint, trackAt, turnsLeft } from "../../rules/place";
import { titleOf } from "../../storage/queries";
import { formatPosition } from "../../utils/format";

/** What a list plays next: "Chapter 7 at 12:30", or "37 of 200 left this round". */
export function describePlace(state, list, { namesRandomTrack } = {}) {
  const trackId = trackAt(list, 0);
  const startMs = resumePoint(positionIn(list));
  const track = `Next: ${titleOf(state, trackId)}${startMs > 0 ? ` at ${formatPosition(startMs)}` : ""}`;
  if (list.order !== "random") return track;
  const round = `${turnsLeft(list)} of ${list.trackIds.length} left this round`;
  return namesRandomTrack && trackId ? `${track}\n${round}` : round;
}
