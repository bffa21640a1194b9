import { buf as checksum } from "crc-32";

const SAMPLE_BYTES = 16 * 1024;

/** A file's start, middle and end, as `{ start, bytes }`. A small file is read whole. */
export async function readSamples({ size, read }) {
  if (size <= 3 * SAMPLE_BYTES) return [{ start: 0, bytes: await read(0, size) }];
  const last = size - SAMPLE_BYTES;
  const sampleAt = async (start) => ({ start, bytes: await read(start, SAMPLE_BYTES) });
  return Promise.all([0, Math.floor(last / 2), last].map(sampleAt));
}

/** With the file's size, this shows that a file which has moved is still the same one. */
export function fingerprintOf(samples) {
  return (samples.reduce((sum, { bytes }) => checksum(bytes, sum), 0) >>> 0).toString(36);
}
