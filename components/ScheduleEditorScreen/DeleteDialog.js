import { useApp } from "../../context/AppContext";
import { useStored } from "../../hooks/shared/useStored";
import { sharersOf } from "../../storage/queries";
import ConfirmDialog from "../../ui/ConfirmDialog";
import { byId } from "../../utils/rows";
import { describeTimes } from "./describeTimes";

export default function DeleteDialog({ scheduleId, onConfirm, onCancel }) {
  const { clock } = useApp().device;
  const state = useStored();
  const schedule = byId(state.schedules).get(scheduleId);
  const sharers = schedule ? sharersOf(state, schedule) : [];
  return (
    <ConfirmDialog
      title="Delete this schedule?"
      message={
        sharers.length > 0
          ? `Only this time goes. The tracks and the place stay with:\n${describeTimes(sharers, clock.uses24Hours())}`
          : "Its place is forgotten. Its tracks and listening history stay."
      }
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
