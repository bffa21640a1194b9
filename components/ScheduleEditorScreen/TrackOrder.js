import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { GAP } from "../../constants/spacing";
import { usePreview } from "../../hooks/ScheduleEditorScreen/usePreview";
import TrackActions from "./TrackActions";
import TrackRow from "./TrackRow";

const keyOf = (id) => id;

/** The schedule's tracks, to drag into order. It also scrolls the form, which is its `header`. */
export default function TrackOrder({ listRef, draft, onChange, header }) {
  const { trackIds } = draft;
  const { markedId, mark } =
    usePreview(draft, ({ trackId, isPlaying }) => ({
      markedId: trackId,
      mark: isPlaying ? "now" : "next",
    })) ?? {};
  const [chosenId, setChosenId] = useState(null);

  const renderItem = useCallback(
    ({ item, drag, isActive }) => (
      <TrackRow
        trackId={item}
        mark={item === markedId && mark}
        isDragged={isActive}
        onDrag={drag}
        onPress={() => setChosenId(item)}
      />
    ),
    [markedId, mark],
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
});
