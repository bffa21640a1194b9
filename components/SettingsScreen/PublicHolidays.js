import { StyleSheet, View } from "react-native";
import { GAP } from "../../constants/spacing";
import Lettering from "../../ui/Lettering";
import { formatDate } from "../../utils/format";

export default function PublicHolidays({ holidays }) {
  return holidays.map(({ id, date, name }) => (
    <View key={id} accessible style={styles.line}>
      <Lettering style={styles.date}>{formatDate(date, "ddd D MMM")}</Lettering>
      <Lettering style={styles.name}>{name}</Lettering>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: GAP.gutter },
  date: { flex: 1 },
  name: { flex: 2 },
});
