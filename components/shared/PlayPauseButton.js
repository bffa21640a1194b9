import { useApp } from "../../context/AppContext";
import GlyphButton from "../../ui/GlyphButton";

export default function PlayPauseButton({ session, disc }) {
  const { engine } = useApp();
  const isSilent = session.state === "paused" || session.state === "blocked";
  return (
    <GlyphButton
      disc={disc}
      icon={isSilent ? "play" : "pause"}
      label={isSilent ? "Play" : "Pause"}
      onPress={() => (isSilent ? engine.play() : engine.pause())}
    />
  );
}
