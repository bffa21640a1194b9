import Player from "../components/PlayerScreen/Player";

export default function PlayerScreen() {
  return <Player />;
}
