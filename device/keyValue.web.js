import { createStore, get, keys, setMany } from "idb-keyval";

// AsyncStorage's web build is localStorage: 5 MB in all, and a multiSet that can stop halfway.
const table = createStore("audio-playback-scheduler", "collections");

export const keyValue = {
  getAllKeys: () => keys(table),
  getItem: async (key) => (await get(key, table)) ?? null,
  multiSet: (pairs) => setMany(pairs, table),
};
