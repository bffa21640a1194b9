import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GAP } from "../../constants/spacing";
import { useStored } from "../../hooks/shared/useStored";
import { libraryEntries } from "../../storage/groupQueries";
import CardList from "../../ui/CardList";
import NoTracks from "./NoTracks";

function rowsOf(entries, choices) {
  return entries.flatMap((entry) => {
    if (!entry.group) return { id: entry.id, track: entry.tracks[0] };
    // A library of one group has nothing else to show.
    const isOpen = choices[entry.id] ?? entries.length === 1;
    const members = isOpen ? entry.tracks : [];
    return [
      { ...entry, isOpen },
      ...members.map((track) => ({ id: track.id, track, underGroup: true })),
    ];
  });
}

/**
 * The library, with each group as one row that opens. The rows are drawn by
 * `renderGroup({ group, tracks, isOpen, toggle })` and `renderTrack({ track, underGroup })`.
 */
export default function GroupedTracks({ header, renderGroup, renderTrack }) {
  const { tracks, groups } = useStored();
  const [choices, setChoices] = useState({});
  const rows = useMemo(
    () => rowsOf(libraryEntries({ tracks, groups }), choices),
    [tracks, groups, choices],
  );

  function renderRow(row) {
    if (row.track) return <View style={row.underGroup && styles.member}>{renderTrack(row)}</View>;
    return renderGroup({ ...row, toggle: () => setChoices({ ...choices, [row.id]: !row.isOpen }) });
  }

  return <CardList items={rows} header={header} empty={<NoTracks />} renderRow={renderRow} />;
}

const styles = StyleSheet.create({ member: { paddingLeft: GAP.medium } });
