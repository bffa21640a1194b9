import { useIsReadable } from "../../hooks/shared/useIsReadable";
import EmptyState from "../../ui/EmptyState";

/** A day with no cards. It has `title` only if the schedules could be read. */
export default function NoSchedules({ title }) {
  return useIsReadable("schedules") ? (
    <EmptyState icon="calendar-clear-outline" title={title} />
  ) : (
    <EmptyState icon="alert-circle-outline" title="Schedules can't be shown just now" />
  );
}
