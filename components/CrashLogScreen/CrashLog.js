import { useEffect } from "react";
import { useApp } from "../../context/AppContext";
import { useEdit } from "../../hooks/shared/useEdit";
import { useStored } from "../../hooks/shared/useStored";
import { dateAt, minuteAt } from "../../rules/calendar";
import ActionButton from "../../ui/ActionButton";
import CardList from "../../ui/CardList";
import EmptyState from "../../ui/EmptyState";
import Lettering from "../../ui/Lettering";
import Page from "../../ui/Page";
import RowCard from "../../ui/RowCard";
import { formatDate, formatTimeOfDay } from "../../utils/format";

function describeInstant(iso, { offsetAt, uses24Hours }) {
  const instant = Date.parse(iso);
  return `${formatDate(dateAt(instant, offsetAt))}, ${formatTimeOfDay(minuteAt(instant, offsetAt), uses24Hours())}`;
}

export default function CrashLog() {
  const { store, device } = useApp();
  const edit = useEdit();
  const { crashLog } = useStored();

  useEffect(() => {
    store.load("crashLog");
  }, [store]);

  if (!crashLog) return null;
  if (crashLog.length === 0)
    return <EmptyState icon="checkmark-circle-outline" title="No errors logged" />;
  return (
    <Page
      footer={
        <ActionButton icon="trash-outline" onPress={() => edit((app) => app.crashReporter.clear())}>
          Clear log
        </ActionButton>
      }
    >
      <CardList
        items={crashLog}
        renderRow={({ at, message, stack }) => (
          <RowCard icon="bug-outline" title={message} subtitle={describeInstant(at, device.clock)}>
            <Lettering kind="cardNote" selectable>
              {stack || message}
            </Lettering>
          </RowCard>
        )}
      />
    </Page>
  );
}
