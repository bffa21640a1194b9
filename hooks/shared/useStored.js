import { useApp } from "../../context/AppContext";
import { useEmitted } from "./useEmitted";

const lastStates = new WeakMap();

/** The store's state, held still while only the live record changes. */
function steadyState(store) {
  const [state, last] = [store.get(), lastStates.get(store)];
  const same =
    last && Object.keys(state).every((name) => name === "live" || state[name] === last[name]);
  if (!same) lastStates.set(store, state);
  return lastStates.get(store);
}

/** The stored collections. The 5-second save redraws nothing, so `live` here may be behind. */
export function useStored() {
  const { store } = useApp();
  return useEmitted(store.events, () => steadyState(store));
}
