import { createContext, useContext } from "react";

export const MessageContext = createContext(null);

/** Returns a function that shows `{ title, body }` until it is dismissed. */
export function useShowMessage() {
  return useContext(MessageContext);
}
