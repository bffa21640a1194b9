import { useInstantPlay } from "../../hooks/InstantPlayScreen/useInstantPlay";
import ConfirmDialog from "../../ui/ConfirmDialog";
import Page from "../../ui/Page";
import ProblemText from "../../ui/ProblemText";
import TrackChecklist from "../shared/TrackChecklist";
import InstantOptions from "./InstantOptions";
import ScheduleChoice from "./ScheduleChoice";
import StartButtons from "./StartButtons";

export default function InstantPlay() {
  const instant = useInstantPlay();
  const { form, change, ticked } = instant;
  const header = <InstantOptions instant={instant} />;

  return (
    <Page
      footer={
        <>
          <ProblemText>{instant.problem}</ProblemText>
          <StartButtons instant={instant} />
        </>
      }
    >
      {form.tab === "tracks" ? (
        <TrackChecklist header={header} ticked={ticked} onChange={instant.changeTicks} />
      ) : (
        <ScheduleChoice
          header={header}
          chosenId={form.scheduleId}
          canContinue={instant.canContinue}
          onChoose={(scheduleId) => change({ scheduleId })}
        />
      )}
      {instant.isAsking && (
        <ConfirmDialog
          kind="main"
          title={instant.endsTomorrow ? "Play until tomorrow?" : "Play for that long?"}
          message={`The end time is about ${instant.hoursToEnd} hours away.`}
          confirmLabel="Play"
          onConfirm={instant.confirm}
          onCancel={instant.stopAsking}
        />
      )}
    </Page>
  );
}
