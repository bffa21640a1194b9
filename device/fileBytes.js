import { FileMode } from "expo-file-system";
import { createSerialQueue } from "../utils/serial";

/** Part of a file at a time. `File.slice` would load the whole of it first. */
export function openBytes(file) {
  const handle = file.open(FileMode.ReadOnly);
  const enqueue = createSerialQueue();
  return {
    size: handle.size,
    close: () => handle.close(),

    // One read at a time: the handle has a single offset.
    read: (start, length) =>
      enqueue(() => {
        handle.offset = start;
        return handle.readBytes(length);
      }),
  };
}
