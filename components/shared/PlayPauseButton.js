import { useApp } from "../../context/AppContext";
import GlyphButton from "../../ui/GlyphButton";

export default function PlayPauseButton({ nowPlaying, disc }) {
  const { engine } = useApp();
  const isSilent = nowPlaying.state === "paused" || nowPlaying.state === "blocked";
  return (
    <GlyphButton
      disc={disc}
      icon={isSilent ? "play" : "pause"}
      label={isSilent ? "Play" : "Pause"}
      onPress={() => (isSilent ? engine.play() : engine.pause())}
    />
  );
}
