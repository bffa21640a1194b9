import { settingsOf } from "./queries";

export function saveSettings({ store }, fields) {
  return store.commit(({ settings }) => ({ settings: { ...settings, ...fields } }));
}

/** Hides the notice about a stored value that cannot be read. The value itself stays. */
export function dismissFault(app, { key }) {
  return saveSettings(app, { dismissedKeys: [...settingsOf(app.store.get()).dismissedKeys, key] });
}
