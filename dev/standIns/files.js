const pathOf = name => `/files/${name}`;

export const nameOf = path => path.slice(path.lastIndexOf('/') + 1);

/** The device's files, kept on a disk of `read`, `write` and `remove`. */
export function createFiles(disk) {
  async function write(name, bytes) {
    const path = pathOf(name);
    await disk.write(path, bytes);
    return path;
  }

  async function read(path) {
    const bytes = await disk.read(path);
    if (!bytes) {
      throw new Error(`There is no file at ${path}.`);
    }
    return bytes;
  }

  async function download({ url, headers, name, onProgress }) {
    const response = await fetch(url, { headers });
    const bytes = new Uint8Array(await response.arrayBuffer());
    onProgress?.(bytes.length);
    return { status: response.status, path: await write(name, bytes) };
  }

  async function upload({ url, headers, path, onProgress }) {
    const body = await read(path);
    const response = await fetch(url, { method: 'POST', headers, body });
    onProgress?.(1);
    return { status: response.status, body: await response.text() };
  }

  return { pathOf, write, read, remove: disk.remove, download, upload };
}
