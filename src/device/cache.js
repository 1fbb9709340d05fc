import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { newId } from '../db/newId.js';

/** An unused path that ends in `name`. The system clears it when it needs room. */
export async function newCachePath(name) {
  const folder = `${CachesDirectoryPath}/${newId()}`;
  await mkdir(folder);
  return `${folder}/${name}`;
}

export async function moveToCache(path, name = path.split('/').pop()) {
  const destination = await newCachePath(name);
  await moveFile(path, destination);
  return destination;
}
