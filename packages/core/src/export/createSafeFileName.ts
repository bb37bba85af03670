/** At 4 bytes a character, a name with its extension stays within 255 bytes. */
const MAX_STEM_LENGTH = 60;
const DEFAULT_STEM = 'Quotepin';
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Joins the title's words with hyphens, so the name is safe in a path, a URI and a command. */
export function createSafeFileName(title: string, extension: string): string {
  const words = title
    .normalize('NFC')
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu);
  const stem = Array.from(words?.join('-') ?? DEFAULT_STEM)
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/-$/, '');
  return `${WINDOWS_DEVICE_NAME_PATTERN.test(stem) ? `${DEFAULT_STEM}-${stem}` : stem}.${extension}`;
}
