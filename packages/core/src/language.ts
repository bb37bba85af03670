/** Returns the primary subtag of a BCP-47 tag: `pt` for `pt-BR`. */
export function getPrimaryLanguage(languageTag: string): string {
  return languageTag.replace(/-.*/, '').toLowerCase();
}
