// Each slice is a round trip to the browser's own process, and a few cost more than a short clip.
const READ_WHOLE_UP_TO_BYTES = 512 * 1024;

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

/** Part of a file at a time. */
export function openBytes(blob) {
  let whole;
  return {
    size: blob.size,
    close() {},

    async read(start, length) {
      if (blob.size > READ_WHOLE_UP_TO_BYTES) return bytesOf(blob.slice(start, start + length));
      whole ??= bytesOf(blob);
      return (await whole).subarray(start, start + length);
    },
  };
}
