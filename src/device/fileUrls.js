// Pickers and share sheets speak in URLs, where Hangul, spaces and # are escaped.
// The file system takes plain paths.
export const toFileUrl = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const toPath = fileUrl =>
  decodeURIComponent(fileUrl.replace('file://', ''));
