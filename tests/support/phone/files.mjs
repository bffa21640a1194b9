// The phone's files, the document picker's grants, and expo-file-system's view of both.

export function createFiles() {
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
      return open(this.uri).contents;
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
    fileSystem: { Directory, File, Paths: { document: new Directory("file:///documents") } },

    /**
     * Puts a file on the phone, and returns it as the picker would. Without `seconds` it is not
     * audio; with `breaksAt` its sound cannot be decoded past that second.
     */
    add({ name, title = name, folder = "Music", mimeType = "audio/mpeg", size = 50_000, ...rest }) {
      const path = encodeURIComponent(`primary:${folder}/${name}`);
      const uri = `content://com.android.externalstorage.documents/document/${path}`;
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
