import { PROFILE_COLOURS } from "../../constants/palette";

/** The first colour that none of `profiles` has, or once all are taken, that the fewest have. */
export function leastUsedColour(profiles) {
  const uses = PROFILE_COLOURS.map(
    ({ hex }) => profiles.filter(({ colorHex }) => colorHex === hex).length,
  );
  return PROFILE_COLOURS[uses.indexOf(Math.min(...uses))].hex;
}
