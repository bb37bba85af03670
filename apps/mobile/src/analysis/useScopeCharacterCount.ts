import type { MediaFile } from '@quotepin/contracts';
import { countCharacters, selectTopicSegments } from '@quotepin/core';
import { compact } from 'es-toolkit';

import { segments } from '../storage/schema';
import { listSegmentTexts } from '../storage/transcriptQueries';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { useDebouncedValue } from '../useDebouncedValue';

/** Counts the characters that the server would analyse. Undefined while counting. */
export function useScopeCharacterCount(files: MediaFile[], topic: string): number | undefined {
  const transcriptIds = compact(files.map(file => file.transcriptId));
  const debouncedTopic = useDebouncedValue(topic);
  const { data } = useDatabaseQuery({
    key: ['scopeCharacterCount', transcriptIds, debouncedTopic],
    tables: [segments],
    async load(queries) {
      let characterCount = 0;
      for (const transcriptId of transcriptIds) {
        characterCount += countCharacters(
          selectTopicSegments(await listSegmentTexts(queries, transcriptId), debouncedTopic)
        );
      }
      return characterCount;
    },
  });
  return topic === debouncedTopic ? data : undefined;
}
