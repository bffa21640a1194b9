import Slider from "@react-native-community/slider";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { PALETTE } from "../../constants/palette";
import { TOUCH_SIZE } from "../../constants/spacing";
import { useApp } from "../../context/AppContext";
import { usePosition } from "../../hooks/shared/usePlayback";
import Lettering from "../../ui/Lettering";
import { useFramedTapGuard } from "../../ui/useFramedTapGuard";
import { formatPosition } from "../../utils/format";

export default function SeekBar() {
  const { engine } = useApp();
  const { positionMs, durationMs } = usePosition();
  const [drag, setDrag] = useState(null);
  const [strayTaps, setStrayTaps] = useState(0);
  const { frame, wasMeant } = useFramedTapGuard();
  const shownMs = drag?.toMs ?? positionMs;

  async function finishDrag(toMs) {
    if (wasMeant()) await engine.seek(Math.round(toMs));
    else setStrayTaps((count) => count + 1);
    setDrag(null);
  }

  return (
    <View>
      <Lettering kind="figure" centred testID="position">
        {formatPosition(shownMs)}
      </Lettering>
      <Lettering centred>
        {durationMs > 0 ? `of ${formatPosition(durationMs)}` : "Length unknown"}
      </Lettering>
      <View {...frame}>
        <Slider
          // The thumb stays where it was tapped until `value` changes, which it does not in a pause.
          key={strayTaps}
          accessibilityLabel="Position"
          aria-valuemin={0}
          aria-valuemax={durationMs}
          aria-valuenow={Math.round(shownMs)}
          aria-valuetext={formatPosition(shownMs)}
          disabled={durationMs === 0}
          maximumValue={Math.max(durationMs, 1)}
          // Held still during a drag, or playback would pull the thumb from under the finger.
          value={drag?.fromMs ?? positionMs}
          onSlidingStart={() => setDrag({ fromMs: positionMs })}
          onValueChange={(toMs) => setDrag((current) => current && { ...current, toMs })}
          onSlidingComplete={finishDrag}
          tapToSeek
          minimumTrackTintColor={PALETTE.text}
          maximumTrackTintColor={PALETTE.card}
          thumbTintColor={PALETTE.text}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });
