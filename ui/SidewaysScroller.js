import { useCallback, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";

/** A row that scrolls to keep the child at `chosenRef` in view. `chosenKey` says which that is. */
export default function SidewaysScroller({ chosenRef, chosenKey, children }) {
  const scroller = useRef(null);
  const row = useRef(null);
  const visibleWidth = useRef(0);

  const centreChosen = useCallback(
    (animated) => {
      if (visibleWidth.current === 0) return;
      chosenRef.current?.measureLayout(row.current, (left, top, width) => {
        const x = Math.max(0, left + (width - visibleWidth.current) / 2);
        scroller.current?.scrollTo({ x, animated });
      });
    },
    [chosenRef],
  );

  useEffect(() => centreChosen(true), [centreChosen, chosenKey]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => centreChosen(false)}
      onLayout={({ nativeEvent }) => {
        visibleWidth.current = nativeEvent.layout.width;
        centreChosen(false);
      }}
    >
      <View ref={row} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
