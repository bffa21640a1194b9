import { StyleSheet } from "react-native";
import { MINUTE_MS } from "../../constants/time";
import { usePreview } from "../../hooks/ScheduleEditorScreen/usePreview";
import { isRandom, positionIn } from "../../rules/place";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import Lettering from "../../ui/Lettering";
import RowCard from "../../ui/RowCard";
import { formatPosition } from "../../utils/format";
import { describePlace } from "../shared/describePlace";
import PlaceSummary from "../shared/PlaceSummary";
import EarlierPlaces from "./EarlierPlaces";

const STEP_MINUTES = 5;

function describePreview({ list, trackId, earlierPlaces, isInUse, isPlaying }, state, draft) {
  const place = describePlace(state, list, draft, {
    namesRandomTrack: Boolean(trackId),
    isPlaying,
  });
  // Elsewhere a playing track goes without its position. Here the steps count from it.
  if (isPlaying && place?.track) place.track.text += ` at ${formatPosition(positionIn(list))}`;
  const hasTrackBefore = !isRandom(list) && list.lastTrackIndex > 0;
  return {
    place,
    canStepBack: Boolean(trackId) && (positionIn(list) > 0 || hasTrackBefore),
    canStepOn: Boolean(trackId),
    canStartOver: list.begun || Boolean(list.shuffle),
    earlierPlaces,
    isInUse,
  };
}

/** What will play next once the draft is saved. `onChange` is given the draft's new `placeMoves`. */
export default function PlaceCard({ draft, onChange }) {
  const shown = usePreview(draft, (preview, state) => describePreview(preview, state, draft));
  const { placeMoves } = draft;
  const stepBy = (minutes) =>
    onChange([...placeMoves, { type: "shift", byMs: minutes * MINUTE_MS }]);

  return (
    <RowCard tone="active" icon="bookmark-outline" title="Place in the list">
      {shown && (
        <>
          <PlaceSummary place={shown.place} />
          <ButtonRow>
            <ActionButton
              disabled={!shown.canStepBack}
              style={styles.half}
              onPress={() => stepBy(-STEP_MINUTES)}
            >{`Back ${STEP_MINUTES} min`}</ActionButton>
            <ActionButton
              disabled={!shown.canStepOn}
              style={styles.half}
              onPress={() => stepBy(STEP_MINUTES)}
            >{`Forward ${STEP_MINUTES} min`}</ActionButton>
            <ActionButton
              disabled={!shown.canStartOver}
              style={styles.half}
              onPress={() => onChange([{ type: "startOver" }])}
            >
              Start over
            </ActionButton>
            <ActionButton
              disabled={placeMoves.length === 0}
              style={styles.half}
              onPress={() => onChange([])}
            >
              Undo move
            </ActionButton>
          </ButtonRow>
          <Lettering kind="cardNote" aria-live="polite">
            {placeMoves.length === 0
              ? "Tap a track to set the place or to arrange it."
              : `The place moves when you save.${shown.isInUse ? " What is playing then jumps there at once." : ""}`}
          </Lettering>
          <EarlierPlaces
            spots={shown.earlierPlaces}
            onChoose={(spot) => onChange([{ type: "goBack", spot }])}
          />
        </>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: "40%", alignSelf: "stretch" } });
