import { useEffect, useState } from "react";
import { useApp } from "../../context/AppContext";
import { useStored } from "../../hooks/shared/useStored";
import { settingsOf } from "../../storage/queries";
import { saveSettings } from "../../storage/settingsEdits";
import ConfirmDialog from "../../ui/ConfirmDialog";

/** Asks for notifications and exact alarms once, when the editor returns with the first schedule. */
export default function FirstScheduleRequests() {
  const app = useApp();
  const state = useStored();
  const [asksForAlarms, setAsksForAlarms] = useState(false);
  const isDue = state.schedules.length > 0 && !settingsOf(state).permissionsAsked;

  useEffect(() => {
    async function ask() {
      await app.device.notices.askPermission();
      setAsksForAlarms(!app.device.system.allowsExactAlarms());
      await saveSettings(app, { permissionsAsked: true });
    }
    if (isDue) ask().catch((error) => app.crashReporter.record(error));
  }, [app, isDue]);

  function openSettings() {
    setAsksForAlarms(false);
    app.device.system.openAlarmSettings();
  }

  if (!asksForAlarms) return null;
  return (
    <ConfirmDialog
      kind="main"
      title="Let schedules start on time"
      message="On the next page, switch on “Alarms & reminders”. Without it, nothing can start while the app is closed."
      confirmLabel="Continue"
      cancelLabel="Later"
      onConfirm={openSettings}
      onCancel={() => setAsksForAlarms(false)}
    />
  );
}
