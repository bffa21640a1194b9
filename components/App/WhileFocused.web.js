import { useIsFocused } from "@react-navigation/native";
import { Freeze } from "react-freeze";

/**
 * A covered screen has no size in a browser, so its list would draw every row to try to fill it.
 * React's own Activity will not do: it runs FlashList's cleanup, and a list that shrinks then throws.
 */
export default function WhileFocused({ children }) {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
