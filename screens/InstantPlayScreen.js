import InstantPlay from "../components/InstantPlayScreen/InstantPlay";

export default function InstantPlayScreen() {
  return <InstantPlay />;
}
