import type { SearchHit } from '@quotepin/contracts';
import { findHighlightRanges, parseSearchQuery } from '@quotepin/core';
import { useMutation } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '../navigation/routes';
import { useSession } from '../session/useSession';
import { segments } from '../storage/schema';

/** Returns a function that opens the file at a hit. */
export function useOpenHit(fileId: string, queryText: string): (hit: SearchHit) => void {
  const navigation = useAppNavigation();
  const { database } = useSession();
  return useMutation({
    async mutationFn({ segmentId, startMs }: SearchHit) {
      // The hit's own ranges are offsets into its snippet, not into the segment's text.
      const segment = await database.read(queries =>
        queries.select().from(segments).where(eq(segments.id, segmentId)).get()
      );
      const ranges = findHighlightRanges(segment?.text ?? '', parseSearchQuery(queryText));
      Keyboard.dismiss();
      navigation.navigate('FileDetail', {
        fileId,
        target: { startMs, highlight: { segmentId, ranges } },
      });
    },
  }).mutate;
}
