import { useNavigation } from "@react-navigation/native";
import { useApp } from "../../context/AppContext";
import { useEdit } from "../../hooks/shared/useEdit";
import { useEmitted } from "../../hooks/shared/useEmitted";
import { useMinute } from "../../hooks/shared/usePlayback";
import { useStored } from "../../hooks/shared/useStored";
import { openOccurrenceOf } from "../../rules/occurrences";
import { reopenOccurrence } from "../../storage/occurrenceEdits";
import ActionButton from "../../ui/ActionButton";
import EmptyState from "../../ui/EmptyState";
import Page from "../../ui/Page";
import { byId } from "../../utils/rows";
import { describeEnding } from "./describeEnding";

/** What became of the last session, and the way to take it up again while its window is open. */
export default function NothingPlaying() {
  const { engine, device } = useApp();
  const navigation = useNavigation();
  const edit = useEdit();
  const [state, now] = [useStored(), useMinute()];
  const last = useEmitted(engine.events, engine.lastEnding);
  const schedule = last?.date && byId(state.schedules).get(last.startedFromId);
  const isOpen =
    schedule && openOccurrenceOf(schedule, now, device.clock.offsetAt)?.date === last.date;

  return (
    <Page
      scrolls
      footer={
        <ActionButton kind="main" onPress={() => navigation.popToTop()}>
          Back to Home
        </ActionButton>
      }
    >
      <EmptyState {...describeEnding(last)}>
        {isOpen && last.ending === "stopped" && (
          <ActionButton
            icon="arrow-undo-outline"
            onPress={() => edit((app) => reopenOccurrence(app, schedule.id, last.date))}
          >
            Undo stop
          </ActionButton>
        )}
        {isOpen && last.ending === "failed" && (
          <ActionButton icon="refresh-outline" onPress={() => engine.play()}>
            Try again
          </ActionButton>
        )}
      </EmptyState>
    </Page>
  );
}
