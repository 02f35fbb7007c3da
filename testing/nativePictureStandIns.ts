// Stand-ins for expo-image-manipulator and expo-file-system, from their types, that count what is still held.
export const held = new Set<object>();
export const files = new Map<string, Uint8Array>();
export const manipulator = { edits: [] as object[], jpeg: new Uint8Array() };

export function nativeRef<Fields extends object>(fields: Fields) {
  const ref = { ...fields, release: () => void held.delete(ref) };
  held.add(ref);
  return ref;
}

let saved = 0;

export const imageRef = () =>
  nativeRef({
    width: 1080,
    height: 1440,
    async saveAsync() {
      const uri = `file:///cache/ImageManipulator/${saved++}.jpg`;
      files.set(uri, manipulator.jpeg);
      return { uri };
    },
  });

export const imageManipulatorModule = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate() {
      const edit = (change: object) => (manipulator.edits.push(change), context);
      const context = nativeRef({ crop: edit, resize: edit, renderAsync: async () => imageRef() });
      return context;
    },
  },
};

export const fileSystemModule = {
  Paths: { cache: 'file:///cache' },
  File: function (uri: string) {
    return { uri, bytes: async () => files.get(uri), delete: () => files.delete(uri) };
  },
  Directory: function (...parts: string[]) {
    const inside = [...files.keys()].filter((uri) => uri.startsWith(`${parts.join('/')}/`));
    return { exists: inside.length > 0, delete: () => inside.forEach((uri) => files.delete(uri)) };
  },
};
