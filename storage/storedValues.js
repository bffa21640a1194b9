import { Refusal } from "../utils/Refusal";

const READ_ATTEMPTS = 3;

/** A read that throws is tried again before anything is concluded from it. */
async function insist(read, attemptsLeft = READ_ATTEMPTS) {
  try {
    return await read();
  } catch (error) {
    if (attemptsLeft === 1) throw error;
    return insist(read, attemptsLeft - 1);
  }
}

/** The JSON values in `keyValue`, with those that wait for the next write as if they were there. */
export function createStoredValues(keyValue) {
  const waiting = new Map();
  let keys = new Set();

  return {
    keys: () => [...keys],

    async listKeys() {
      keys = new Set([...(await insist(() => keyValue.getAllKeys())), ...waiting.keys()]);
    },

    /** Resolves to `{ key, value }`, or to `{ key, failure }`: "unread", or "damaged" for bad JSON. */
    async read(key) {
      let text = waiting.get(key);
      try {
        text ??= await insist(() => keyValue.getItem(key));
      } catch {
        return { key, failure: "unread" };
      }
      try {
        return { key, value: JSON.parse(text) };
      } catch {
        return { key, failure: "damaged" };
      }
    },

    /** These are stored with the next write that succeeds. */
    addToNextWrite(pairs) {
      for (const [key, text] of pairs) {
        waiting.set(key, text);
        keys.add(key);
      }
    },

    /** One transaction. */
    async write(pairs) {
      const all = new Map([...waiting, ...pairs]);
      try {
        await keyValue.multiSet([...all]);
      } catch (error) {
        throw new Refusal(`Not saved: the phone's storage may be full (${error.message}).`);
      }
      for (const key of all.keys()) {
        waiting.delete(key);
        keys.add(key);
      }
    },
  };
}
