// Files to hand to the browser's file picker.
import { readdirSync, readFileSync } from "node:fs";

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

/** One pick: the files of a folder under tests/fixtures/libraries. */
export function libraryFolder(path) {
  const folder = `tests/fixtures/libraries/${path}`;
  return readdirSync(folder).map((name) => ({
    name,
    mimeType: name.endsWith(".mp3") ? "audio/mpeg" : "audio/mp4",
    buffer: readFileSync(`${folder}/${name}`),
  }));
}

function riffChunk(id, body) {
  const header = Buffer.alloc(8, id);
  header.writeUInt32LE(body.length, 4);
  return Buffer.concat([header, body, Buffer.alloc(body.length % 2)]);
}

/** An ID3v2.4 tag. `coverBytes` adds a picture of that size. */
export function id3Tag({ album, disc = 1, number, coverBytes }) {
  const size = (length) => Buffer.from([21, 14, 7, 0].map((shift) => (length >> shift) & 0x7f));
  const frame = (id, body) =>
    Buffer.concat([Buffer.from(id), size(body.length), Buffer.alloc(2), body]);
  const text = (id, value) => frame(id, Buffer.from(`\x03${value}`));
  const frames = [text("TALB", album), text("TPOS", disc), text("TRCK", number)];
  if (coverBytes) {
    const picture = Buffer.concat([
      Buffer.from("\0image/jpeg\0\x03\0"),
      Buffer.alloc(coverBytes, 1),
    ]);
    frames.push(frame("APIC", picture));
  }
  const body = Buffer.concat(frames);
  return Buffer.concat([Buffer.from("ID3\x04\0\0"), size(body.length), body]);
}

/** A `wavTone` with the tags of `id3Tag`. */
export function withTags(wav, tags) {
  const body = Buffer.concat([wav.buffer.subarray(8), riffChunk("id3 ", id3Tag(tags))]);
  return { ...wav, buffer: riffChunk("RIFF", body) };
}
