export function saveSettings({ store }, fields) {
  return store.commit(({ settings }) => ({ settings: { ...settings, ...fields } }));
}
