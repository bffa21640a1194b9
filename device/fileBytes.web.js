/** Part of a file at a time. */
export function openBytes(blob) {
  return {
    size: blob.size,
    close() {},
    read: async (start, length) =>
      new Uint8Array(await blob.slice(start, start + length).arrayBuffer()),
  };
}
