import { StyleSheet } from "react-native";
import { useStored } from "../../hooks/shared/useStored";
import { nicknameOf } from "../../storage/queries";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import Lettering from "../../ui/Lettering";
import { formatCount } from "../../utils/format";
import { ORDER_NAMES } from "../shared/OrderField";

function describeStart(state, { form, ticked, schedule, canContinue }) {
  if (form.tab === "tracks")
    return ticked.size > 0 && `${formatCount(ticked.size, "track")} ticked`;
  if (!schedule) return null;
  const nickname = nicknameOf(state, form.profileId);
  if (canContinue) {
    return `Continues from ${nickname}'s place, and moves it on. “From the top” leaves it alone.`;
  }
  const needed = [
    schedule.profileId !== form.profileId && nicknameOf(state, schedule.profileId),
    schedule.order !== form.order && ORDER_NAMES[schedule.order],
  ].filter(Boolean);
  return `Plays from the top for ${nickname}, and moves no place. To continue, choose ${needed.join(" and ")}.`;
}

/** The ways to start, under a line that says what they will do. */
export default function StartButtons({ instant }) {
  const words = describeStart(useStored(), instant);
  const { canContinue, startFromTop, continueNow } = instant;
  return (
    <>
      {words && (
        <Lettering centred aria-live="polite">
          {words}
        </Lettering>
      )}
      <ButtonRow>
        {canContinue && (
          <ActionButton style={styles.wide} onPress={startFromTop}>
            From the top
          </ActionButton>
        )}
        <ActionButton
          kind="main"
          icon="play"
          style={styles.wide}
          onPress={canContinue ? continueNow : startFromTop}
        >
          {canContinue ? "Continue now" : "Start"}
        </ActionButton>
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1 } });
