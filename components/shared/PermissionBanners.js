import { useApp } from "../../context/AppContext";
import { usePermissions } from "../../hooks/shared/usePermissions";
import { useStored } from "../../hooks/shared/useStored";
import ActionButton from "../../ui/ActionButton";
import Notice from "../../ui/Notice";

export default function PermissionBanners() {
  const { system } = useApp().device;
  const { schedules } = useStored();
  const allowed = usePermissions();
  if (schedules.length === 0) return null;
  return (
    <>
      {!allowed.exactAlarms && (
        <Notice
          icon="alarm-outline"
          title="Alarms are not allowed"
          message="Schedules can't start by themselves until “Alarms & reminders” is allowed for this app."
        >
          <ActionButton kind="main" onPress={system.openAlarmSettings}>
            Allow alarms
          </ActionButton>
        </Notice>
      )}
      {!allowed.notifications && (
        <Notice
          icon="notifications-off-outline"
          title="Notifications are off"
          message="The app can't tell you when a schedule is skipped, or needs a tap to start."
        >
          <ActionButton kind="main" onPress={system.openAppSettings}>
            Allow notifications
          </ActionButton>
        </Notice>
      )}
      {!allowed.runningUnopened && (
        <Notice
          icon="moon-outline"
          title="Android may pause this app"
          message="If you don't open it for a few months, schedules stop. In its settings, switch off “Pause app activity if unused”, which some phones call “Manage app if unused”."
        >
          <ActionButton kind="main" onPress={system.openAppSettings}>
            Keep schedules running
          </ActionButton>
        </Notice>
      )}
    </>
  );
}
