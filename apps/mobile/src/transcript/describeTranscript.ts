import type { Transcript } from '@quotepin/contracts';
import type { TFunction } from 'i18next';

export function describeTranscript(t: TFunction, { kind, engine, version }: Transcript): string {
  return t(`transcript.version.${engine === 'subtitles' ? engine : kind}`, { version });
}
