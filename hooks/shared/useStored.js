import { useApp } from "../../context/AppContext";
import { changesWithSound } from "../../storage/collections";
import { useEmitted } from "./useEmitted";

const lastStates = new WeakMap();

/** The store's state, held still while only places and open sessions change. */
function steadyState(store) {
  const [state, last] = [store.get(), lastStates.get(store)];
  const same =
    last &&
    Object.keys(state).every((name) => changesWithSound(name) || state[name] === last[name]);
  if (!same) lastStates.set(store, state);
  return lastStates.get(store);
}

/** The stored collections. Playing redraws nothing, so places and open sessions here may be behind. */
export function useStored() {
  const { store } = useApp();
  return useEmitted(store.events, () => steadyState(store));
}
