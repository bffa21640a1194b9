import { StyleSheet } from "react-native";
import { CORNER } from "../../constants/corners";
import { TONES } from "../../constants/palette";
import { GAP } from "../../constants/spacing";
import Lettering from "../../ui/Lettering";

const REASONS = {
  paused: "Paused",
  waiting: "Waiting for the call to end",
  communication: "Another app seems to be in a call. If there is none, tap Play.",
  interrupted: "Another app is using the sound. Tap Play to take it back.",
  blocked: "The sound couldn't start by itself. Tap Play.",
};

/** Why a session in this `state` is silent. */
export default function HoldUp({ state }) {
  if (!REASONS[state]) return null;
  return (
    <Lettering role="status" centred style={styles.badge}>
      {REASONS[state]}
    </Lettering>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "center",
    paddingHorizontal: GAP.gutter,
    paddingVertical: GAP.tight,
    borderRadius: CORNER.box,
    overflow: "hidden",
    color: TONES.held.accent,
    backgroundColor: TONES.held.ground,
  },
});
