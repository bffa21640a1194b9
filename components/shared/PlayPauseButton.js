import { useApp } from "../../context/AppContext";
import GlyphButton from "../../ui/GlyphButton";

// A telephone call is not among them: Play cannot override it, and Pause keeps the sound off after it.
const ENDED_BY_PLAY = ["paused", "communication", "interrupted", "blocked"];

export default function PlayPauseButton({ nowPlaying, disc }) {
  const { engine } = useApp();
  const offersPlay = ENDED_BY_PLAY.includes(nowPlaying.state);
  return (
    <GlyphButton
      disc={disc}
      icon={offersPlay ? "play" : "pause"}
      label={offersPlay ? "Play" : "Pause"}
      onPress={() => (offersPlay ? engine.play() : engine.pause())}
    />
  );
}
