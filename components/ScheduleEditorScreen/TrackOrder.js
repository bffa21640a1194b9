import { useCallback, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { GAP } from "../../constants/spacing";
import { useStored } from "../../hooks/shared/useStored";
import GlyphButton from "../../ui/GlyphButton";
import { byId } from "../../utils/rows";
import TrackCard from "../shared/TrackCard";
import TrackActions from "./TrackActions";

const keyOf = (id) => id;

/** The schedule's tracks, to drag into order. It also scrolls the form, which is its `header`. */
export default function TrackOrder({ listRef, trackIds, onChange, header }) {
  const library = byId(useStored().tracks);
  const [chosenId, setChosenId] = useState(null);

  const renderItem = useCallback(
    ({ item, drag, isActive }) => (
      <View style={styles.row}>
        <TrackCard
          trackId={item}
          {...(isActive && { tone: "active" })}
          onPress={() => setChosenId(item)}
          trailing={
            <View style={styles.handle}>
              <GlyphButton
                icon="reorder-three-outline"
                label={`Drag ${library.get(item)?.displayTitle ?? "track"}`}
                onPressIn={drag}
              />
            </View>
          }
        />
      </View>
    ),
    [library],
  );

  return (
    <>
      <DraggableFlatList
        ref={listRef}
        data={trackIds}
        keyExtractor={keyOf}
        renderItem={renderItem}
        onDragEnd={({ data }) => onChange({ trackIds: data })}
        ListHeaderComponent={header}
        // Without this, the drag gesture takes every touch and the list does not scroll.
        activationDistance={GAP.gutter}
        initialNumToRender={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.fill}
        style={styles.fill}
        contentContainerStyle={styles.content}
      />
      {chosenId && (
        <TrackActions
          trackId={chosenId}
          trackIds={trackIds}
          onChange={onChange}
          onClose={() => setChosenId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: GAP.gutter },
  // Otherwise a browser takes a touch on the handle for a scroll, and cancels the drag.
  handle: Platform.select({ web: { touchAction: "none" }, default: {} }),
  row: { paddingBottom: GAP.small },
});
