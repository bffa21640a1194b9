import { StyleSheet, View } from "react-native";
import { List } from "react-native-paper";
import { GAP } from "../../constants/spacing";
import Lettering from "../../ui/Lettering";
import RowCard from "../../ui/RowCard";
import { formatDate } from "../../utils/format";
import WeekChart from "./WeekChart";

export default function Totals({ summary: { todayMinutes, week, month } }) {
  return (
    <>
      <View>
        <Lettering kind="figure" centred testID="today-minutes">
          {todayMinutes}
        </Lettering>
        <Lettering centred>{todayMinutes === 1 ? "minute today" : "minutes today"}</Lettering>
      </View>
      <RowCard
        icon="bar-chart-outline"
        title="Last 7 days"
        figure={`${week.minutes} min`}
        testID="week-total"
      >
        <WeekChart days={week.days} />
      </RowCard>
      <RowCard
        icon="calendar-outline"
        title="This month"
        figure={`${month.minutes} min`}
        testID="month-total"
      >
        {[...month.days].reverse().map(({ date, minutes }) => (
          <List.Item
            key={date}
            title={formatDate(date, "ddd D MMM")}
            right={() => <Lettering kind="title">{`${minutes} min`}</Lettering>}
            style={styles.day}
          />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: 0, paddingRight: 0, marginLeft: -GAP.medium },
});
