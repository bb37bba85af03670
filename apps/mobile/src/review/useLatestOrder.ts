import type { ReviewOrder } from '@quotepin/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { desc, eq } from 'drizzle-orm';

import { reviewOrders } from '../storage/schema';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

export function useLatestOrder(fileId: string): UseQueryResult<ReviewOrder | null> {
  return useDatabaseQuery({
    key: ['latestOrder', fileId],
    tables: [reviewOrders],
    async load(queries) {
      const [order] = await queries
        .select()
        .from(reviewOrders)
        .where(eq(reviewOrders.fileId, fileId))
        .orderBy(desc(reviewOrders.createdAt))
        .limit(1);
      return order ?? null;
    },
  });
}
