import { useNavigation } from "@react-navigation/native";
import { useListedOccurrences } from "../../hooks/shared/useListedOccurrences";
import { useNicknameFilter } from "../../hooks/shared/useNicknameFilter";
import { useToday } from "../../hooks/shared/useToday";
import { datesAround } from "../../rules/calendar";
import { occurrenceId } from "../../rules/occurrences";
import CardList from "../../ui/CardList";
import Lettering from "../../ui/Lettering";
import Page from "../../ui/Page";
import { formatDate } from "../../utils/format";
import CreateScheduleButton from "../shared/CreateScheduleButton";
import NicknameFilter from "../shared/NicknameFilter";
import NoSchedules from "../shared/NoSchedules";
import PermissionBanners from "../shared/PermissionBanners";
import ScheduleCard from "../shared/ScheduleCard";
import EnableSwitch from "./EnableSwitch";
import FirstScheduleRequests from "./FirstScheduleRequests";
import WeekStrip from "./WeekStrip";

export default function Day({ chosenDate }) {
  const navigation = useNavigation();
  const today = useToday();
  const { schedules } = useNicknameFilter();
  const dates = datesAround(today, 0, 6);
  const date = dates.includes(chosenDate) ? chosenDate : today;
  const occurrences = useListedOccurrences(date);

  return (
    <Page footer={<CreateScheduleButton kind="main" date={date} />}>
      <CardList
        items={occurrences}
        keyOf={(occurrence) => occurrenceId(occurrence.schedule.id, occurrence.date)}
        header={
          <>
            <PermissionBanners />
            <NicknameFilter />
            <WeekStrip
              dates={dates}
              chosen={date}
              schedules={schedules}
              onChange={(next) => navigation.setParams({ date: next })}
            />
            <Lettering kind="heading">
              {date === today ? "Today" : formatDate(date, "dddd D MMMM")}
            </Lettering>
          </>
        }
        empty={<NoSchedules title="No schedules on this day" />}
        renderRow={(occurrence) => (
          <ScheduleCard occurrence={occurrence}>
            <EnableSwitch schedule={occurrence.schedule} />
          </ScheduleCard>
        )}
      />
      <FirstScheduleRequests />
    </Page>
  );
}
