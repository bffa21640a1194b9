import { useEffect, useRef } from "react";
import { PALETTE } from "../constants/palette";
import { GAP } from "../constants/spacing";
import { TYPE_SIZE } from "../constants/typeSizes";
import { formatDate } from "../utils/format";
import { INPUT_LOOK } from "./TextField";

export default function WallClockInput({ label, mode, value, onChange }) {
  const text = formatDate(value, mode === "time" ? "HH:mm" : "YYYY-MM-DD");
  const input = useRef(null);

  useEffect(() => {
    if (input.current !== document.activeElement) input.current.value = text;
  }, [text]);

  return (
    <input
      ref={input}
      type={mode}
      aria-label={label}
      // Uncontrolled, so that a half-typed value is not put back under the user's fingers.
      defaultValue={text}
      onChange={({ target }) => target.value && onChange(target.valueAsNumber)}
      onBlur={({ target }) => (target.value ||= text)}
      style={style}
    />
  );
}

const style = {
  ...INPUT_LOOK,
  width: "100%",
  boxSizing: "border-box",
  borderStyle: "solid",
  paddingInline: GAP.gutter,
  color: PALETTE.text,
  colorScheme: "dark",
  font: `600 ${TYPE_SIZE.title}px Roboto, system-ui, sans-serif`,
};
