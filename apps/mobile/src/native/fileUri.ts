const FILE_SCHEME = 'file://';

/** Unlike `encodeURI`, this also encodes `#`, `?` and `:`, which a title can contain. */
export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

export function formatFileUri(path: string): string {
  return FILE_SCHEME + encodePath(path);
}

export function parseFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
