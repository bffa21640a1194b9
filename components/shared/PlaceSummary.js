import Lettering from "../../ui/Lettering";
import LongTitle from "../../ui/LongTitle";
import Meter from "../../ui/Meter";
import Stack from "../../ui/Stack";

/** Draws what `describePlace` gives, on a card. Nothing while `place` is null. */
export default function PlaceSummary({ place }) {
  if (!place) return null;
  const { track, group, fraction, howFar, begunAgain } = place;
  return (
    <Stack gap="tight">
      {track && (
        <Stack gap="hair">
          <LongTitle partsAt={track.partsAt}>{track.text}</LongTitle>
          {group && (
            <LongTitle kind="cardNote" partsAt={group.partsAt}>
              {group.text}
            </LongTitle>
          )}
        </Stack>
      )}
      <Lettering kind="cardNote">{howFar}</Lettering>
      {begunAgain && <Lettering kind="cardNote">{begunAgain}</Lettering>}
      <Meter fraction={fraction} />
    </Stack>
  );
}
