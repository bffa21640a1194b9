import { createContext, useContext, useId } from "react";
import { fallsThrough, touchOf } from "./doubleTap";

/** The key of the item that a list row shows. A recycled row keeps its controls, for another item. */
export const RowKeyContext = createContext(null);

let lastTap = null;

/**
 * Returns a function that wraps a control's press handler, so that it ignores the second half of a
 * double tap that began on another control. A control whose `purpose` changes counts as another.
 */
export function useTapGuard(purpose) {
  const control = [useId(), useContext(RowKeyContext), purpose].join();
  return (onPress) => onPress && ((event) => admits(control, event) && onPress(event));
}

function admits(control, event) {
  const touch = touchOf(event);
  if (!touch) return true;
  const tap = { ...touch, control };
  if (lastTap && fallsThrough(lastTap, tap)) return false;
  lastTap = tap;
  return true;
}
