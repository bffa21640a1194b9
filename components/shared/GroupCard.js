import { useStored } from "../../hooks/shared/useStored";
import { groupLabelOf } from "../../storage/trackLabels";
import RowCard from "../../ui/RowCard";
import { formatCount, formatPosition } from "../../utils/format";

/** A group's row: its name, count and length, and how many are missing. `note` follows those. */
export default function GroupCard({ group, tracks, note, ...props }) {
  const { text, partsAt } = groupLabelOf(useStored(), group);
  const totalMs = tracks.reduce((sum, track) => sum + track.durationMs, 0);
  const missing = tracks.filter((track) => track.missing).length;
  const facts = [
    formatCount(tracks.length, "track"),
    missing > 0 && `${missing} missing`,
    totalMs > 0 && formatPosition(totalMs),
    note,
  ];
  return (
    <RowCard
      tone={missing > 0 ? "trouble" : "plain"}
      title={text}
      titlePartsAt={partsAt}
      subtitle={facts.filter(Boolean).join(" · ")}
      {...props}
    />
  );
}
