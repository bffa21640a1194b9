import { useStored } from "../../hooks/shared/useStored";
import { labelsOf } from "../../storage/trackLabels";
import LongTitle from "../../ui/LongTitle";
import Stack from "../../ui/Stack";

/** A track's title over its group's name, outside a row. */
export default function TrackName({ trackId, kind = "title", centred }) {
  const { title, group } = labelsOf(useStored(), trackId);
  return (
    <Stack gap="tight">
      <LongTitle kind={kind} centred={centred} partsAt={title.partsAt}>
        {title.text}
      </LongTitle>
      {group && (
        <LongTitle centred={centred} partsAt={group.partsAt}>
          {group.text}
        </LongTitle>
      )}
    </Stack>
  );
}
