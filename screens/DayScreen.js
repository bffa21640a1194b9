import Day from "../components/DayScreen/Day";

export default function DayScreen({ route }) {
  return <Day chosenDate={route.params?.date} />;
}
