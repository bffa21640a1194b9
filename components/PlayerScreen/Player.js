import { useApp } from "../../context/AppContext";
import { useWayBack } from "../../hooks/PlayerScreen/useWayBack";
import { useEmitted } from "../../hooks/shared/useEmitted";
import { useNowPlaying } from "../../hooks/shared/usePlayback";
import CardList from "../../ui/CardList";
import Lettering from "../../ui/Lettering";
import Page from "../../ui/Page";
import TrackCard from "../shared/TrackCard";
import NothingPlaying from "./NothingPlaying";
import NowPlaying from "./NowPlaying";
import PlayerControls from "./PlayerControls";
import SeekBar from "./SeekBar";
import WayBackButton from "./WayBackButton";

export default function Player() {
  const { engine } = useApp();
  const nowPlaying = useNowPlaying();
  const remaining = useEmitted(engine.events, engine.remaining);
  const wayBack = useWayBack();

  if (!nowPlaying) return <NothingPlaying />;
  return (
    <Page footer={wayBack && <WayBackButton spot={wayBack} />}>
      <CardList
        items={remaining}
        keyOf={(id) => id}
        renderRow={(id) => (
          <TrackCard trackId={id} icon="play-outline" onPress={() => engine.skipTo(id)} />
        )}
        header={
          <>
            <NowPlaying nowPlaying={nowPlaying} />
            <SeekBar />
            <PlayerControls nowPlaying={nowPlaying} />
            <Lettering kind="heading">
              {remaining.length > 0 ? "Up next" : "This is the last track"}
            </Lettering>
          </>
        }
      />
    </Page>
  );
}
