import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { GAP, TOUCH_SIZE } from "../../constants/spacing";
import { STATUSES } from "../../constants/statuses";
import { useStored } from "../../hooks/shared/useStored";
import { nicknameOf } from "../../storage/queries";
import { labelsOf } from "../../storage/trackLabels";
import RowCard from "../../ui/RowCard";
import PlayPauseButton from "../shared/PlayPauseButton";
import TrackProgress from "./TrackProgress";

export default function MiniPlayer({ nowPlaying }) {
  const navigation = useNavigation();
  const state = useStored();
  const { title, group } = nowPlaying.trackId
    ? labelsOf(state, nowPlaying.trackId)
    : { title: { text: nowPlaying.label } };
  const { label, tone } = STATUSES[nowPlaying.state];
  const subtitle = `${nicknameOf(state, nowPlaying.profileId)} · ${label}`;
  return (
    <RowCard
      tone={tone}
      title={title.text}
      titlePartsAt={title.partsAt}
      source={group}
      subtitle={subtitle}
      aria-label={`Open the player: ${[title.text, group?.text, subtitle].filter(Boolean).join(" ")}`}
      onPress={() => navigation.navigate("Player")}
      trailing={
        <View style={styles.button}>
          <PlayPauseButton nowPlaying={nowPlaying} disc={TOUCH_SIZE} />
        </View>
      }
    >
      <TrackProgress />
    </RowCard>
  );
}

const styles = StyleSheet.create({ button: { paddingRight: GAP.gutter } });
