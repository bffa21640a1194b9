import { useIsReadable } from "../../hooks/shared/useIsReadable";
import { useListedOccurrences } from "../../hooks/shared/useListedOccurrences";
import { useNowPlaying } from "../../hooks/shared/usePlayback";
import { useStored } from "../../hooks/shared/useStored";
import { useToday } from "../../hooks/shared/useToday";
import { occurrenceId } from "../../rules/occurrences";
import { activeProfiles } from "../../storage/queries";
import CardList from "../../ui/CardList";
import Page from "../../ui/Page";
import AdSpace from "../shared/AdSpace";
import CreateScheduleButton from "../shared/CreateScheduleButton";
import NicknameFilter from "../shared/NicknameFilter";
import NoSchedules from "../shared/NoSchedules";
import PermissionBanners from "../shared/PermissionBanners";
import ScheduleCard from "../shared/ScheduleCard";
import StorageNotices from "../shared/StorageNotices";
import BatteryNotice from "./BatteryNotice";
import FirstNickname from "./FirstNickname";
import MiniPlayer from "./MiniPlayer";
import Shortcuts from "./Shortcuts";
import TroubleNotice from "./TroubleNotice";

export default function Home() {
  const [{ profiles }, nowPlaying, today] = [useStored(), useNowPlaying(), useToday()];
  const occurrences = useListedOccurrences(today).filter(({ schedule }) => schedule.enabled);
  const hasNoNickname = useIsReadable("profiles") && activeProfiles(profiles).length === 0;
  if (hasNoNickname && !nowPlaying) return <FirstNickname />;

  return (
    <Page footer={nowPlaying && <MiniPlayer nowPlaying={nowPlaying} />}>
      <CardList
        items={occurrences}
        keyOf={({ schedule, date }) => occurrenceId(schedule.id, date)}
        renderRow={(occurrence) => <ScheduleCard opensPlayer occurrence={occurrence} />}
        header={
          <>
            <StorageNotices />
            <PermissionBanners />
            <TroubleNotice />
            <NicknameFilter />
            <Shortcuts />
          </>
        }
        empty={<NoSchedules title="No schedules today" />}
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
