import ScheduleEditor from "../components/ScheduleEditorScreen/ScheduleEditor";

export default function ScheduleEditorScreen({ route }) {
  return <ScheduleEditor params={route.params} />;
}
