interface FileIdentity {
  id: string;
  ownerId: string;
}

export function getOwnerPrefix(ownerId: string): string {
  return `${ownerId}/`;
}

/** Every object that derives from a file is stored under this prefix, so that a purge finds it. */
export function getFilePrefix(file: FileIdentity): string {
  return `${getOwnerPrefix(file.ownerId)}${file.id}/`;
}

export function getOriginalKey(file: FileIdentity): string {
  return `${getFilePrefix(file)}original`;
}

export function getPlaybackKey(file: FileIdentity): string {
  return `${getFilePrefix(file)}playback.m4a`;
}
