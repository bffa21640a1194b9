import { toIso } from "../rules/calendar";
import { newId } from "../utils/rows";
import { settingsOf } from "./queries";

const ENTRIES_KEPT = 50;
const TEXT_KEPT = 2000;

/** Keeps the latest errors on the device, newest first, while crash reporting is switched on. */
export class CrashReporter {
  constructor(store, device) {
    this.store = store;
    this.device = device;
  }

  async record(error) {
    const { store, device } = this;
    await store.load("crashLog");
    if (!settingsOf(store.get()).crashReporting) return;
    const entry = {
      id: newId(device.random),
      at: toIso(device.clock.now()),
      message: String(error?.message ?? error).slice(0, TEXT_KEPT),
      stack: String(error?.stack ?? "").slice(0, TEXT_KEPT),
    };
    store.update({ crashLog: [entry, ...store.get().crashLog].slice(0, ENTRIES_KEPT) });
    await store.settled();
  }

  async clear() {
    await this.store.load("crashLog");
    await this.store.commit(() => ({ crashLog: [] }));
  }
}
