import { use } from "react";

const NEVER = new Promise(() => {});

/** Suspends while `isHeld`, which keeps its children as they are. */
export default function HeldBack({ isHeld, children }) {
  if (isHeld) use(NEVER);
  return children;
}
