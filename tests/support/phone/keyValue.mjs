// The size of Android's CursorWindow: a larger value is written, and then cannot be read.
const READABLE_BYTES = 2 * 1024 * 1024;

/**
 * An in-memory AsyncStorage. `failRead(key)` and `failWrite(pairs)` may be set to return true for
 * calls that should throw; `failRead` gets null when the keys are listed. A write takes `writeMs`,
 * through `wait`, and with `readsWait` reads queue behind it, as on Android's one storage thread.
 */
export function createKeyValue(entries = {}, wait) {
  let writing = null;
  const values = new Map(Object.entries(entries));
  const keyValue = {
    values,
    reads: [],
    writeMs: 0,
    readsWait: false,
    failRead: () => false,
    failWrite: () => false,

    async getAllKeys() {
      if (keyValue.failRead(null)) throw new Error("Database Error");
      return [...values.keys()];
    },

    async getItem(key) {
      if (keyValue.readsWait) await writing;
      const value = values.get(key) ?? null;
      keyValue.reads.push(key);
      if (keyValue.failRead(key)) throw new Error("Database Error");
      if (value?.length * 3 > READABLE_BYTES && Buffer.byteLength(value) > READABLE_BYTES) {
        throw new Error("Row too big to fit into CursorWindow");
      }
      return value;
    },

    /** One transaction: all of it is stored, or none. */
    async multiSet(pairs) {
      if (keyValue.writeMs > 0) await (writing = wait(keyValue.writeMs));
      if (keyValue.failWrite(pairs)) throw new Error("database or disk is full");
      for (const [key, value] of pairs) values.set(key, value);
    },

    /** A write that is under way dies with its process. */
    forgetWrite() {
      writing = null;
    },

    setItem: (key, value) => keyValue.multiSet([[key, value]]),

    async removeItem(key) {
      values.delete(key);
    },
  };
  return keyValue;
}
