import { StyleSheet, View } from "react-native";
import { GAP } from "../../constants/spacing";
import { useApp } from "../../context/AppContext";
import { stopLabel } from "../../playback/notices";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import GlyphButton from "../../ui/GlyphButton";
import Stack from "../../ui/Stack";
import PlayPauseButton from "../shared/PlayPauseButton";
import StepButton from "./StepButton";

const STEP_SECONDS = 30;

export default function PlayerControls({ nowPlaying }) {
  const { engine } = useApp();
  return (
    <Stack gap="medium" style={styles.controls}>
      <View style={styles.discs}>
        <StepButton seconds={-STEP_SECONDS} />
        <GlyphButton
          disc={52}
          icon="play-skip-back"
          label="Previous track"
          onPress={() => engine.previous()}
        />
        <PlayPauseButton disc={78} nowPlaying={nowPlaying} />
        <GlyphButton
          disc={52}
          icon="play-skip-forward"
          label="Next track"
          onPress={() => engine.next()}
        />
        <StepButton seconds={STEP_SECONDS} />
      </View>
      <ButtonRow>
        <ActionButton icon="refresh-outline" style={styles.wide} onPress={() => engine.restart()}>
          Restart
        </ActionButton>
        <ActionButton icon="stop-outline" style={styles.wide} onPress={() => engine.stop()}>
          {stopLabel(nowPlaying)}
        </ActionButton>
      </ButtonRow>
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: GAP.tight },
  discs: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  wide: { flexGrow: 1 },
});
