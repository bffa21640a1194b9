import Slider from "@react-native-community/slider";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { PALETTE } from "../../constants/palette";
import { TOUCH_SIZE } from "../../constants/spacing";
import { useApp } from "../../context/AppContext";
import { usePosition } from "../../hooks/shared/usePlayback";
import Lettering from "../../ui/Lettering";
import { formatPosition } from "../../utils/format";

export default function SeekBar() {
  const { engine } = useApp();
  const { positionMs, durationMs } = usePosition();
  const [drag, setDrag] = useState(null);
  const shownMs = drag?.toMs ?? positionMs;

  async function finishDrag(toMs) {
    await engine.seek(Math.round(toMs));
    setDrag(null);
  }

  return (
    <View>
      <Lettering kind="figure" centred testID="position">
        {formatPosition(shownMs)}
      </Lettering>
      {durationMs > 0 && <Lettering centred>{`of ${formatPosition(durationMs)}`}</Lettering>}
      <Slider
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
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });
