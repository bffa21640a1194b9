import { useIsFocused } from "@react-navigation/native";
import { Suspense } from "react";
import HeldBack from "./HeldBack";

/**
 * A covered screen has no size in a browser, so its list would draw every row to try to fill it.
 * React's own Activity will not do: it runs FlashList's cleanup, and a list that shrinks then throws.
 * Nor will react-freeze, with which React keeps retrying two covered screens.
 */
export default function WhileFocused({ children }) {
  return (
    <Suspense fallback={null}>
      <HeldBack isHeld={!useIsFocused()}>{children}</HeldBack>
    </Suspense>
  );
}
