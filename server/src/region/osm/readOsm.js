import { open } from 'node:fs/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import Pbf from 'pbf';
import { RegionError } from '../RegionError.js';

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const DATA_SIZE_FIELD = 3;

async function readExactly(handle, length, limit) {
  const buffer = Buffer.alloc(Math.min(length, limit));
  const { bytesRead } = await handle.read(buffer);
  if (bytesRead !== length) {
    throw new Error('A block is cut short.');
  }
  return buffer;
}

/** The next block: the size of its header, the header, and the data that it announces. */
async function readBlock(handle) {
  const prefix = await readExactly(handle, 4, 4);
  const header = await readExactly(
    handle,
    prefix.readUInt32BE(),
    MAX_HEADER_BYTES,
  );
  const { size } = new Pbf(header).readFields((field, result, pbf) => {
    if (field === DATA_SIZE_FIELD) {
      result.size = pbf.readVarint();
    }
  }, {});
  return Buffer.concat([
    prefix,
    header,
    await readExactly(handle, size, MAX_BLOB_BYTES),
  ]);
}

/**
 * The nodes, ways and relations of an .osm.pbf file, some thousands at a time.
 * The parser is fed whole blocks by hand: in a pipe, a damaged file makes it throw
 * where nothing can catch it.
 */
export async function* readOsm(file, onProgress = () => {}) {
  const handle = await open(file);
  const { size } = await handle.stat();
  const parser = new OSMTransform();
  try {
    let done = 0;
    do {
      const block = await readBlock(handle);
      parser.write(block);
      yield parser.read();
      done += block.length;
      onProgress(done / size);
    } while (done < size);
  } catch (cause) {
    throw new RegionError(
      `${file} is not a whole .osm.pbf file. Download it again.`,
      { cause },
    );
  } finally {
    await handle.close();
  }
}
