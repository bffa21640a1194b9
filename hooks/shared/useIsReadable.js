import { useApp } from "../../context/AppContext";
import { useEmitted } from "./useEmitted";

/** False while a collection looks empty only because it, or the whole storage, could not be read. */
export function useIsReadable(name) {
  const { store } = useApp();
  return useEmitted(store.events, () => store.isWhole() && !store.isUnread(name));
}
