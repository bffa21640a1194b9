import { useEffect, useRef } from "react";

/** Brings the field that a refusal concerns into view. Each field takes `onLayout={track(name)}`. */
export function useScrollToProblem(refusal) {
  const listRef = useRef(null);
  const offsets = useRef({});

  useEffect(() => {
    const offset = offsets.current[refusal?.field];
    if (offset !== undefined) listRef.current?.scrollToOffset({ offset });
  }, [refusal]);

  function track(field) {
    return ({ nativeEvent }) => {
      offsets.current[field] = nativeEvent.layout.y;
    };
  }

  return { listRef, track };
}
