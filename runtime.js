// One of each for the process, outside React: an alarm starts the app with no screen.
import { device } from "./device";
import { createEngine } from "./playback/engine";
import { CrashReporter } from "./storage/CrashReporter";
import { createStore } from "./storage/store";

const store = createStore(device.keyValue, device.clock);
const crashReporter = new CrashReporter(store, device);
const engine = createEngine({ store, device, crashReporter });

device.lifecycle.onUncaughtError((error) => crashReporter.record(error));

export const runtime = { device, store, crashReporter, engine, ready: engine.start() };
