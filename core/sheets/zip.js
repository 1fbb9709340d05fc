// An .xlsx is a zip. SheetJS unpacks one without testing its checksums, so one
// damaged byte can change a quantity unnoticed, and its inflater can loop forever.
// It is therefore handed the parts already unpacked and verified.
import { crc32 } from '@exodus/bytes/crc.js';
import { unzipSync, zipSync } from 'fflate';
import { Problem } from '../Problem.js';
import { MAX_UNPACKED_MB } from './limits.js';

const DIRECTORY_ENTRY = 0x02014b50;
const CHECKSUM_OFFSET = 16;
const PICTURES = /\/(media|embeddings)\//;

function declaredChecksums(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const checksums = new Set();
  const last = bytes.length - CHECKSUM_OFFSET - 4;
  for (let at = 0; at >= 0 && at <= last; at = bytes.indexOf(0x50, at + 1)) {
    if (view.getUint32(at, true) === DIRECTORY_ENTRY) {
      checksums.add(view.getUint32(at + CHECKSUM_OFFSET, true));
    }
  }
  return checksums;
}

function inflate(bytes) {
  let size = 0;
  const filter = ({ name, originalSize }) => {
    size += originalSize;
    if (size > MAX_UNPACKED_MB * 1024 * 1024) {
      throw new Problem('imports.tooLargeUnpacked', { max: MAX_UNPACKED_MB });
    }
    return !PICTURES.test(name);
  };
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('imports.damaged');
  }
}

/** A zip's parts by path, verified. */
export function unpack(bytes) {
  const parts = inflate(bytes);
  const checksums = declaredChecksums(bytes);
  if (!Object.values(parts).every(part => checksums.has(crc32(part)))) {
    throw new Problem('imports.damaged');
  }
  return parts;
}

export const packUncompressed = parts => zipSync(parts, { level: 0 });
