import { useInstantPlay } from "../../hooks/InstantPlayScreen/useInstantPlay";
import ActionButton from "../../ui/ActionButton";
import ConfirmDialog from "../../ui/ConfirmDialog";
import Lettering from "../../ui/Lettering";
import Page from "../../ui/Page";
import ProblemText from "../../ui/ProblemText";
import { formatCount } from "../../utils/format";
import TrackChecklist from "../shared/TrackChecklist";
import InstantOptions from "./InstantOptions";
import ScheduleChoice from "./ScheduleChoice";

export default function InstantPlay() {
  const instant = useInstantPlay();
  const { form, change, ticked } = instant;
  const header = <InstantOptions instant={instant} />;

  return (
    <Page
      footer={
        <>
          <ProblemText>{instant.problem}</ProblemText>
          {form.tab === "tracks" && ticked.size > 0 && (
            <Lettering
              centred
              aria-live="polite"
            >{`${formatCount(ticked.size, "track")} ticked`}</Lettering>
          )}
          <ActionButton kind="main" icon="play" onPress={instant.start}>
            Start
          </ActionButton>
        </>
      }
    >
      {form.tab === "tracks" ? (
        <TrackChecklist header={header} ticked={ticked} onChange={instant.changeTicks} />
      ) : (
        <ScheduleChoice
          header={header}
          chosenId={form.scheduleId}
          onChoose={({ id, profileId, order }) => change({ scheduleId: id, profileId, order })}
        />
      )}
      {instant.isAsking && (
        <ConfirmDialog
          kind="main"
          title={instant.endsTomorrow ? "Play until tomorrow?" : "Play for that long?"}
          message={`The end time is about ${instant.hoursToEnd} hours away.`}
          confirmLabel="Play"
          onConfirm={instant.play}
          onCancel={instant.stopAsking}
        />
      )}
    </Page>
  );
}
