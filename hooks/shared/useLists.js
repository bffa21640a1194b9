import { useEffect } from "react";
import { useApp } from "../../context/AppContext";
import { recordsOfList } from "../../storage/collections";
import { loadLists } from "../../storage/lists";
import { useEmitted } from "./useEmitted";

/**
 * What `derive(state)` makes of these lists' places, or null while they are read. It must give
 * plain data. A place moves twice a second, and the caller redraws only when that data differs.
 */
export function useLists(listIds, derive) {
  const { store } = useApp();
  const key = listIds.filter(Boolean).join();
  const names = listIds.filter(Boolean).flatMap(recordsOfList);

  useEffect(() => {
    loadLists(store, ...key.split(","));
  }, [store, key]);

  const text = useEmitted(store.events, () =>
    JSON.stringify(names.every((name) => name in store.get()) ? derive(store.get()) : null),
  );
  return JSON.parse(text);
}
