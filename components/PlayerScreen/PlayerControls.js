import { StyleSheet, View } from "react-native";
import { GAP } from "../../constants/spacing";
import { useApp } from "../../context/AppContext";
import { stopLabel } from "../../playback/notices";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import GlyphButton from "../../ui/GlyphButton";
import Stack from "../../ui/Stack";
import PlayPauseButton from "../shared/PlayPauseButton";

export default function PlayerControls({ nowPlaying }) {
  const { engine } = useApp();
  return (
    <Stack gap="large" style={styles.controls}>
      <View style={styles.discs}>
        <GlyphButton
          disc={64}
          icon="play-skip-back"
          label="Previous track"
          onPress={() => engine.previous()}
        />
        <PlayPauseButton disc={88} nowPlaying={nowPlaying} />
        <GlyphButton
          disc={64}
          icon="play-skip-forward"
          label="Next track"
          onPress={() => engine.next()}
        />
      </View>
      <ButtonRow align="center">
        <ActionButton icon="refresh-outline" onPress={() => engine.restart()}>
          Restart
        </ActionButton>
        <ActionButton icon="stop-outline" onPress={() => engine.stop()}>
          {stopLabel(nowPlaying.kind)}
        </ActionButton>
      </ButtonRow>
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: GAP.gutter },
  discs: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
});
