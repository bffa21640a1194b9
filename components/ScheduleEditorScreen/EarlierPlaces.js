import { useState } from "react";
import { Divider } from "react-native-paper";
import ActionButton from "../../ui/ActionButton";
import Lettering from "../../ui/Lettering";
import Stack from "../../ui/Stack";
import EarlierPlace from "./EarlierPlace";

const SHOWN_AT_FIRST = 3;

export default function EarlierPlaces({ spots, onChoose }) {
  const [showsAll, setShowsAll] = useState(false);
  if (spots.length === 0) return null;
  const shown = showsAll ? spots : spots.slice(0, SHOWN_AT_FIRST);

  return (
    <Stack gap="small">
      <Divider />
      <Lettering kind="title">Earlier places</Lettering>
      {shown.map((spot) => (
        <EarlierPlace
          key={`${spot.trackId} ${spot.positionMs}`}
          spot={spot}
          onPress={() => onChoose(spot)}
        />
      ))}
      {shown.length < spots.length && (
        <ActionButton kind="quiet" icon="chevron-down-outline" onPress={() => setShowsAll(true)}>
          {`Show ${spots.length - shown.length} more`}
        </ActionButton>
      )}
    </Stack>
  );
}
