import { StyleSheet } from "react-native";
import { GAP } from "../../constants/spacing";
import { useApp } from "../../context/AppContext";
import { useStored } from "../../hooks/shared/useStored";
import { minuteAt } from "../../rules/calendar";
import { nicknameOf } from "../../storage/queries";
import Lettering from "../../ui/Lettering";
import Stack from "../../ui/Stack";
import { formatTimeOfDay } from "../../utils/format";
import TrackName from "../shared/TrackName";

const HOLD_UPS = {
  paused: "Paused",
  waiting: "Waiting for the call to end",
  blocked: "Tap to play",
};

export default function NowPlaying({ nowPlaying }) {
  const { clock } = useApp().device;
  const state = useStored();
  const until = nowPlaying.endsAt
    ? `Until ${formatTimeOfDay(minuteAt(nowPlaying.endsAt, clock.offsetAt), clock.uses24Hours())}`
    : "Until the list ends";

  return (
    <Stack gap="tight">
      <Lettering
        centred
      >{`${nowPlaying.label} · ${nicknameOf(state, nowPlaying.profileId)}`}</Lettering>
      <Lettering centred>
        {[until, HOLD_UPS[nowPlaying.state]].filter(Boolean).join(" · ")}
      </Lettering>
      <Stack gap="tight" style={styles.title}>
        {nowPlaying.trackId ? (
          <TrackName trackId={nowPlaying.trackId} kind="heading" centred />
        ) : (
          <Lettering kind="heading" centred>
            Looking for a track
          </Lettering>
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: GAP.large } });
