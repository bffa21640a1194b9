import { useNavigation } from "@react-navigation/native";
import { useApp } from "../../context/AppContext";
import { useNicknameFilter } from "../../hooks/shared/useNicknameFilter";
import { useMinute, useNowPlaying } from "../../hooks/shared/usePlayback";
import { useStored } from "../../hooks/shared/useStored";
import { useToday } from "../../hooks/shared/useToday";
import { addDays } from "../../rules/calendar";
import { occurrencesOn } from "../../rules/occurrences";
import { activeProfiles } from "../../storage/queries";
import ActionButton from "../../ui/ActionButton";
import CardList from "../../ui/CardList";
import EmptyState from "../../ui/EmptyState";
import Page from "../../ui/Page";
import AdSpace from "../shared/AdSpace";
import CreateScheduleButton from "../shared/CreateScheduleButton";
import NicknameFilter from "../shared/NicknameFilter";
import PermissionBanners from "../shared/PermissionBanners";
import ScheduleCard from "../shared/ScheduleCard";
import BatteryNotice from "./BatteryNotice";
import MiniPlayer from "./MiniPlayer";
import Shortcuts from "./Shortcuts";
import StorageNotices from "../shared/StorageNotices";

export default function Home() {
  const { clock } = useApp().device;
  const navigation = useNavigation();
  const [state, nowPlaying, now, today] = [useStored(), useNowPlaying(), useMinute(), useToday()];
  const enabled = useNicknameFilter().schedules.filter((schedule) => schedule.enabled);
  const occurrences = [
    ...occurrencesOn(addDays(today, -1), enabled, clock.offsetAt).filter(({ end }) => end > now),
    ...occurrencesOn(today, enabled, clock.offsetAt),
  ];

  if (activeProfiles(state.profiles).length === 0 && !nowPlaying) {
    return (
      <Page scrolls>
        <StorageNotices />
        <EmptyState
          icon="headset-outline"
          title="Who's listening?"
          message="Each nickname gets its own tracks, times and listening record."
        >
          <ActionButton
            kind="main"
            onPress={() => navigation.navigate("Profiles", { startsAdding: true })}
          >
            Add your first nickname
          </ActionButton>
        </EmptyState>
        <BatteryNotice />
        {state.profiles.length > 0 && (
          <ActionButton icon="bar-chart-outline" onPress={() => navigation.navigate("Stats")}>
            Stats
          </ActionButton>
        )}
      </Page>
    );
  }

  return (
    <Page footer={nowPlaying && <MiniPlayer nowPlaying={nowPlaying} />}>
      <CardList
        items={occurrences}
        keyOf={({ schedule, date }) => schedule.id + date}
        renderRow={(occurrence) => <ScheduleCard opensPlayer occurrence={occurrence} />}
        header={
          <>
            <StorageNotices />
            <PermissionBanners />
            <NicknameFilter />
            <Shortcuts />
          </>
        }
        empty={<EmptyState icon="calendar-clear-outline" title="No schedules today" />}
        footer={
          <>
            <CreateScheduleButton kind={occurrences.length > 0 ? "second" : "main"} />
            <BatteryNotice />
            <AdSpace placement="home" />
          </>
        }
      />
    </Page>
  );
}
