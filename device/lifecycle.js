import { AppState } from "react-native";

export const lifecycle = {
  /** A phone runs one copy of the app. */
  becomeOnlyInstance: async () => {},

  isOnScreen: () => AppState.currentState === "active",

  /** Calls `listener` whenever the app comes to the front. Returns a function that stops that. */
  onReturn(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },

  /** Only a browser tab can be closed from outside the app's own navigation. */
  askBeforeClosing: () => () => {},

  /** `record` gets to finish before the usual handler, which may end the process. */
  onUncaughtError(record) {
    const usualHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      record(error).finally(() => usualHandler(error, isFatal));
    });
  },
};
