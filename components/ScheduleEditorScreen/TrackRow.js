import { Platform, StyleSheet, View } from "react-native";
import { GAP } from "../../constants/spacing";
import { useStored } from "../../hooks/shared/useStored";
import GlyphButton from "../../ui/GlyphButton";
import { byId } from "../../utils/rows";
import TrackCard from "../shared/TrackCard";

/** A track of the list. The row that holds the place has a `mark`: the word for it. */
export default function TrackRow({ trackId, mark, isDragged, onDrag, onPress }) {
  const track = byId(useStored().tracks).get(trackId);
  const isMissing = track?.missing ?? true;
  return (
    <View style={styles.row}>
      <TrackCard
        trackId={trackId}
        {...(mark && isMissing && { icon: "bookmark" })}
        {...(mark && !isMissing && { tone: "active", pill: mark })}
        {...(isDragged && { tone: "active" })}
        onPress={onPress}
        trailing={
          <View style={styles.handle}>
            <GlyphButton
              icon="reorder-three-outline"
              label={`Drag ${track?.displayTitle ?? "track"}`}
              onPressIn={onDrag}
            />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Otherwise a browser takes a touch on the handle for a scroll, and cancels the drag.
  handle: Platform.select({ web: { touchAction: "none" }, default: {} }),
  row: { paddingBottom: GAP.small },
});
