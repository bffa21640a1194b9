import { StyleSheet, View } from "react-native";
import Label from "../../ui/Label";
import RowCard from "../../ui/RowCard";
import { formatDate } from "../../utils/format";
import WeekChart from "./WeekChart";

export default function Totals({ summary: { todayMinutes, week, month } }) {
  return (
    <>
      <View>
        <Label kind="figure" centred testID="today-minutes">
          {todayMinutes}
        </Label>
        <Label centred>{todayMinutes === 1 ? "minute today" : "minutes today"}</Label>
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
          <View key={date} style={styles.day}>
            <Label kind="cardNote">{formatDate(date, "ddd D MMM")}</Label>
            <Label>{`${minutes} min`}</Label>
          </View>
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
