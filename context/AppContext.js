import { createContext, useContext } from "react";

export const AppContext = createContext(null);

/** The process's `{ store, engine, device, crashReporter }`, and the `adSlot`. Edits take it first. */
export function useApp() {
  return useContext(AppContext);
}
