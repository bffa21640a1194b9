import { useIsFocused } from "@react-navigation/native";
import { Activity } from "react";

/** A covered screen has no size in a browser, so its list would draw every row to try to fill it. */
export default function WhileFocused({ children }) {
  return <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>;
}
