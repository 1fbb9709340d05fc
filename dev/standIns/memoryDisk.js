/** Keeps files for as long as the process lives. */
export function createMemoryDisk() {
  const files = new Map();
  return {
    read: async name => files.get(name),
    write: async (name, content) => {
      files.set(name, content);
    },
    remove: async name => {
      files.delete(name);
    },
  };
}
