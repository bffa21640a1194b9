import ScheduleEditor from "../components/ScheduleEditorScreen/ScheduleEditor";

export default function ScheduleEditorScreen({ route }) {
  return <ScheduleEditor scheduleId={route.params.scheduleId} date={route.params.date} />;
}
