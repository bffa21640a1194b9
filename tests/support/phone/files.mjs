// The phone's files, the document picker's grants, and expo-file-system's view of both.

/** A file with no `bytes` holds its `contents` over and over. */
function bytesIn({ bytes, contents, size }, start, length) {
  const end = Math.min(size, start + length);
  if (bytes) return Buffer.concat([bytes.subarray(start, end)], Math.max(0, end - start));
  return Buffer.alloc(Math.max(0, end - start), contents);
}

export function createFiles() {
  const reads = { bytes: 0, openHandles: 0 };
  const byUri = new Map();
  const deleted = new Set();
  const untilReboot = new Set();
  const grants = new Set();

  const mayRead = (uri) => uri.startsWith("file:") || grants.has(uri) || untilReboot.has(uri);
  const open = (uri) => (mayRead(uri) && !deleted.has(uri) ? byUri.get(uri) : undefined);

  class Directory {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }

    create() {}
  }

  class File extends Directory {
    get exists() {
      return Boolean(open(this.uri)?.mimeType);
    }

    get size() {
      return open(this.uri)?.size ?? 0;
    }

    async digest() {
      const { bytes, contents } = open(this.uri);
      return bytes?.toString("base64") ?? contents;
    }

    open(mode) {
      const file = open(this.uri);
      if (!file || mode !== "r") throw new Error(`Could not open ${this.uri}`);
      reads.openHandles += 1;
      return {
        offset: 0,
        size: file.isStream ? null : file.size,
        close: () => (reads.openHandles -= 1),
        async readBytes(length) {
          // The read happens on another thread, from wherever the offset is by then.
          await undefined;
          const bytes = bytesIn(file, this.offset, length);
          this.offset += bytes.length;
          reads.bytes += bytes.length;
          return bytes;
        },
      };
    }

    async copy(destination) {
      byUri.set(destination.uri, { ...open(this.uri), mimeType: "audio/*" });
    }

    delete() {
      byUri.delete(this.uri);
    }
  }

  return {
    open,
    grants,
    copies: () => [...byUri.keys()].filter((uri) => uri.startsWith("file:")),
    reads,
    fileSystem: {
      Directory,
      File,
      FileMode: { ReadOnly: "r" },
      Paths: { document: new Directory("file:///documents") },
    },

    /**
     * Puts a file on the phone, and returns it as the picker would. Without `seconds` it is not
     * audio; with `breaksAt` its sound cannot be decoded past that second. With `documentId` its
     * address shows no folder. `bytes` are a real file's, and `isStream` allows no partial reads.
     */
    add({ name, title = name, folder = "Music", mimeType = "audio/mpeg", size = 50_000, ...rest }) {
      const path = encodeURIComponent(`primary:${folder}/${name}`);
      const uri = rest.documentId
        ? `content://com.android.providers.media.documents/document/audio%3A${rest.documentId}`
        : `content://com.android.externalstorage.documents/document/${path}`;
      byUri.set(uri, { contents: uri, title, mimeType, size, ...rest });
      untilReboot.add(uri);
      return { uri, name, mimeType, size };
    },

    setDeleted(title, isDeleted) {
      for (const [uri, file] of byUri) {
        if (file.title !== title || uri.startsWith("file:")) continue;
        if (isDeleted) deleted.add(uri);
        else deleted.delete(uri);
      }
    },

    reboot: () => untilReboot.clear(),
  };
}
