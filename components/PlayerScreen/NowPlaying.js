import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { GAP } from "../../constants/spacing";
import { useApp } from "../../context/AppContext";
import { useStored } from "../../hooks/shared/useStored";
import { useToday } from "../../hooks/shared/useToday";
import { dateAt, minuteAt } from "../../rules/calendar";
import { nicknameOf } from "../../storage/queries";
import Lettering from "../../ui/Lettering";
import LongTitle from "../../ui/LongTitle";
import Stack from "../../ui/Stack";
import { formatTimeOfDay } from "../../utils/format";
import TrackName from "../shared/TrackName";
import HoldUp from "./HoldUp";

const HEIGHT = 184;
// With larger text still, its words scroll, so that Pause stays on the screen.
const MOST_GROWTH = 1.3;

function describeEnd(endsAt, today, { offsetAt, uses24Hours }) {
  if (!endsAt) return "Until the list ends";
  const time = formatTimeOfDay(minuteAt(endsAt, offsetAt), uses24Hours());
  return dateAt(endsAt, offsetAt) > today ? `Until ${time} tomorrow` : `Until ${time}`;
}

/** It has one height whatever it says, so that the buttons below never move under a finger. */
export default function NowPlaying({ nowPlaying }) {
  const { clock } = useApp().device;
  const { fontScale } = useWindowDimensions();
  const [state, today] = [useStored(), useToday()];
  const { label, profileId, endsAt, trackId } = nowPlaying;

  return (
    <ScrollView
      nestedScrollEnabled
      tabIndex={0}
      style={{ height: HEIGHT * Math.min(Math.max(1, fontScale), MOST_GROWTH) }}
      contentContainerStyle={styles.content}
    >
      <Stack gap="hair">
        <LongTitle centred>{`${label} · ${nicknameOf(state, profileId)}`}</LongTitle>
        <Lettering centred>{describeEnd(endsAt, today, clock)}</Lettering>
      </Stack>
      <HoldUp state={nowPlaying.state} />
      {trackId ? (
        <TrackName trackId={trackId} kind="heading" centred />
      ) : (
        <Lettering kind="heading" centred>
          Looking for a track
        </Lettering>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "space-between", gap: GAP.small },
});
