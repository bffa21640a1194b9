import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { GAP } from "../constants/spacing";
import Stack from "./Stack";
import { RowKeyContext } from "./useTapGuard";

const KEEP_NO_POSITION = { disabled: true };

/** A list of any length, which draws only the rows in view. */
export default function CardList({
  items,
  keyOf = (item) => item.id,
  renderRow,
  header,
  empty,
  footer,
}) {
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <RowKeyContext value={keyOf(item, index)}>
          <View style={styles.row}>{renderRow(item, index)}</View>
        </RowKeyContext>
      )}
      ListHeaderComponent={header && <Stack style={styles.header}>{header}</Stack>}
      ListEmptyComponent={empty}
      ListFooterComponent={footer && <Stack>{footer}</Stack>}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_NO_POSITION}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: GAP.gutter },
  header: { paddingBottom: GAP.gutter },
  row: { paddingBottom: GAP.small },
});
