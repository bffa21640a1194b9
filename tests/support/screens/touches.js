let timestamp = 0;

/** A finger's event, `gapMs` after the one before and `offBy` dp from the usual spot. */
export function touchAfter(gapMs, { offBy = 0 } = {}) {
  timestamp += gapMs;
  return { nativeEvent: { pageX: 180, pageY: 400 + offBy, timestamp } };
}
