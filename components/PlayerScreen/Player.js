import { useNavigation } from "@react-navigation/native";
import { useApp } from "../../context/AppContext";
import { useEmitted } from "../../hooks/shared/useEmitted";
import { useNowPlaying } from "../../hooks/shared/usePlayback";
import ActionButton from "../../ui/ActionButton";
import CardList from "../../ui/CardList";
import EmptyState from "../../ui/EmptyState";
import Lettering from "../../ui/Lettering";
import Page from "../../ui/Page";
import TrackCard from "../shared/TrackCard";
import NowPlaying from "./NowPlaying";
import PlayerControls from "./PlayerControls";
import SeekBar from "./SeekBar";

export default function Player() {
  const { engine } = useApp();
  const navigation = useNavigation();
  const nowPlaying = useNowPlaying();
  const remaining = useEmitted(engine.events, engine.remaining);

  if (!nowPlaying) {
    return (
      <EmptyState icon="musical-notes-outline" title="Nothing is playing">
        <ActionButton kind="main" onPress={() => navigation.popToTop()}>
          Back to Home
        </ActionButton>
      </EmptyState>
    );
  }
  return (
    <Page>
      <CardList
        items={remaining}
        keyOf={(id) => id}
        renderRow={(id) => <TrackCard trackId={id} icon="musical-note-outline" />}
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
