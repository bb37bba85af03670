import type { MediaFile } from '@quotepin/contracts';
import { formatTimestamp } from '@quotepin/core';
import { compact } from 'es-toolkit';

import { formatDate } from '../i18n/formatDate';

/** Returns the file's date and, when known, its duration. */
export function formatFileSummary({ createdAt, durationSec }: MediaFile): string {
  return compact([
    formatDate(createdAt),
    durationSec > 0 && formatTimestamp(durationSec * 1000),
  ]).join(' · ');
}
