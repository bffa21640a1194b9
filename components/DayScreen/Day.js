import { useNavigation } from "@react-navigation/native";
import { useApp } from "../../context/AppContext";
import { useEdit } from "../../hooks/shared/useEdit";
import { useNicknameFilter } from "../../hooks/shared/useNicknameFilter";
import { useStored } from "../../hooks/shared/useStored";
import { useToday } from "../../hooks/shared/useToday";
import { datesAround } from "../../rules/calendar";
import { occurrencesOn } from "../../rules/occurrences";
import { scheduleTitle } from "../../storage/queries";
import { setScheduleEnabled } from "../../storage/scheduleEdits";
import CardList from "../../ui/CardList";
import EmptyState from "../../ui/EmptyState";
import Lettering from "../../ui/Lettering";
import Page from "../../ui/Page";
import Toggle from "../../ui/Toggle";
import { formatDate } from "../../utils/format";
import CreateScheduleButton from "../shared/CreateScheduleButton";
import NicknameFilter from "../shared/NicknameFilter";
import PermissionBanners from "../shared/PermissionBanners";
import ScheduleCard from "../shared/ScheduleCard";
import FirstScheduleRequests from "./FirstScheduleRequests";
import WeekStrip from "./WeekStrip";

export default function Day({ chosenDate }) {
  const { clock } = useApp().device;
  const navigation = useNavigation();
  const edit = useEdit();
  const [state, today] = [useStored(), useToday()];
  const { schedules } = useNicknameFilter();
  const dates = datesAround(today, 0, 6);
  const date = dates.includes(chosenDate) ? chosenDate : today;

  return (
    <Page footer={<CreateScheduleButton kind="main" date={date} />}>
      <CardList
        items={occurrencesOn(date, schedules, clock.offsetAt)}
        keyOf={({ schedule }) => schedule.id}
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
        empty={<EmptyState icon="calendar-clear-outline" title="No schedules on this day" />}
        renderRow={(occurrence) => (
          <ScheduleCard
            occurrence={occurrence}
            control={
              <Toggle
                label={`Enable ${scheduleTitle(state, occurrence.schedule)}`}
                value={occurrence.schedule.enabled}
                onChange={(enabled) =>
                  edit((app) => setScheduleEnabled(app, occurrence.schedule.id, enabled))
                }
              />
            }
          />
        )}
      />
      <FirstScheduleRequests />
    </Page>
  );
}
