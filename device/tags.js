// A long book's index takes a few megabytes. Past this, the parser is searching the sound itself.
const MOST_BYTES_READ = 24 * 1024 * 1024;

/** As much of a Blob as music-metadata uses. Its many small reads mostly fall in the samples. */
function asBlob({ size, read }, samples) {
  let bytesRead = 0;

  async function bytesBetween(from, to) {
    const sample = samples.find(({ start, bytes }) => start <= from && to <= start + bytes.length);
    if (sample) return sample.bytes.subarray(from - sample.start, to - sample.start);
    bytesRead += to - from;
    if (bytesRead > MOST_BYTES_READ) throw new Error("No tags near the file's ends");
    return read(from, to - from);
  }

  // With no type, the parser goes by the contents, as the player does.
  return {
    size,
    type: "",
    slice: (from, to) => ({
      arrayBuffer: async () => new Uint8Array(await bytesBetween(from, to)).buffer,
    }),
  };
}

/** Resolves to `{ album, disc, number }`. Tags that cannot be read count as absent. */
export async function readTags(source, samples) {
  try {
    // Loaded at the first import, so that an alarm start never pays for it.
    const { parseBlob } = await import("music-metadata");
    const { common } = await parseBlob(asBlob(source, samples), { skipCovers: true });
    return { album: common.album, disc: common.disk.no, number: common.track.no };
  } catch {
    return {};
  }
}
