import EmptyState from "../../ui/EmptyState";

export default function NoListening({ listenedEarlier }) {
  return (
    <EmptyState
      icon="bar-chart-outline"
      title={listenedEarlier ? "No listening lately" : "No listening recorded yet"}
      message="Minutes from this month and the last 7 days show here."
    />
  );
}
