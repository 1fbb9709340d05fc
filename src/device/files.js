import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  readFile,
  unlink,
  uploadFiles,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { newCachePath } from './cache.js';

const PROGRESS_MS = 200;

// iOS moves this folder with each update, so keep names rather than paths.
const pathOf = name => `${DocumentDirectoryPath}/${name}`;

async function write(name, bytes) {
  await writeFile(pathOf(name), toBase64(bytes), 'base64');
  return pathOf(name);
}

const read = async path => fromBase64(await readFile(path, 'base64'));

async function remove(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function download({ url, headers, name, onProgress }) {
  const path = await newCachePath(name);
  const { statusCode } = await downloadFile({
    fromUrl: url,
    toFile: path,
    headers,
    cacheable: false,
    progressInterval: PROGRESS_MS,
    progress: ({ bytesWritten }) => onProgress(bytesWritten),
  }).promise;
  return { status: statusCode, path };
}

async function upload({ url, headers, path, onProgress }) {
  const filetype = 'application/octet-stream';
  const sending = uploadFiles({
    toUrl: url,
    headers: { ...headers, 'Content-Type': filetype },
    binaryStreamOnly: true,
    files: [{ filename: 'upload', filepath: path, filetype }],
    progress: sent =>
      onProgress(sent.totalBytesSent / sent.totalBytesExpectedToSend),
  });
  // The library throws a refusal, and on iOS gives a lost connection as status 0.
  const reply = await sending.promise.catch(error => error.result);
  if (!reply?.statusCode) {
    throw new Error('The upload did not reach the server.');
  }
  return { status: reply.statusCode, body: reply.body };
}

export const files = { pathOf, write, read, remove, download, upload };
