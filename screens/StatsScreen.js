import Stats from "../components/StatsScreen/Stats";

export default function StatsScreen() {
  return <Stats />;
}
