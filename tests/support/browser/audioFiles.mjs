// Files to hand to the browser's file picker.
import { readFileSync } from "node:fs";

const SAMPLE_RATE = 8000;

/** A three-second tone in one of the formats under tests/fixtures/audio. */
export function encodedTone(name, format, mimeType = `audio/${format}`) {
  return { name, mimeType, buffer: readFileSync(`tests/fixtures/audio/tone.${format}`) };
}

/** An 8-bit WAV of any length. `pitch` makes files of one length differ. */
export function wavTone(name, seconds, pitch = 20) {
  const samples = Math.round(seconds * SAMPLE_RATE);
  const header = Buffer.alloc(44);
  header.write("RIFF");
  header.writeUInt32LE(36 + samples, 4);
  header.write("WAVEfmt ", 8);
  [16, 0x10001, SAMPLE_RATE, SAMPLE_RATE, 0x80001].forEach((field, index) =>
    header.writeUInt32LE(field, 16 + 4 * index),
  );
  header.write("data", 36);
  header.writeUInt32LE(samples, 40);
  const wave = Buffer.from(Array.from({ length: pitch }, (_, index) => 120 + (16 * index) / pitch));
  return {
    name,
    mimeType: "audio/wav",
    buffer: Buffer.concat([header, Buffer.alloc(samples, wave)]),
  };
}
