import { createHash } from 'node:crypto';

import type { Subtitles } from '@quotepin/contracts';
import { eq } from 'drizzle-orm';

import { NOW } from '../db/columns';
import type { DatabasePool } from '../db/database';
import type { FileRow } from '../db/tables/files';
import { type ReviewOrderRow, reviewPayments } from '../db/tables/reviewOrders';
import { getFile } from '../files/fileRows';
import { ApiError } from '../http/apiError';
import { parseSubtitles } from '../subtitles/parseSubtitles';
import { type NewSegment, replaceTranscript } from '../transcripts/replaceTranscript';
import { getCurrentTranscript } from '../transcripts/transcriptRows';
import { changeOrderStatus, runOrderTransaction } from './orderRows';

const REVIEW_ENGINE = 'review';
/** A last caption can stay on screen after the audio ends. */
const END_TOLERANCE_SEC = 10;

function checkSegmentTimes(segments: NewSegment[], { durationSec }: FileRow): void {
  const lateSegment = segments.find(({ endMs }) => endMs / 1000 > durationSec + END_TOLERANCE_SEC);
  if (lateSegment)
    throw new ApiError(
      'invalid_subtitles',
      `A cue ends at ${lateSegment.endMs / 1000} s, but the order's audio ends at ${durationSec} s`
    );
}

/** Makes `subtitles` the human transcript of a paid order's file. Safe to repeat with equal content. */
export async function deliverOrder(
  database: DatabasePool,
  orderId: string,
  subtitles: Subtitles
): Promise<ReviewOrderRow> {
  const segments = parseSubtitles(subtitles);
  const contentSha256 = createHash('sha256').update(subtitles.content).digest('hex');

  return runOrderTransaction(database, orderId, async (transaction, order) => {
    const file = await getFile(transaction.database, order.ownerId, order.fileId);
    if (order.status === 'delivered') {
      const { providerJobId } = await getCurrentTranscript(transaction.database, file);
      if (providerJobId === contentSha256) return order;
      throw new ApiError(
        'invalid_order_status',
        `Order ${orderId} was already delivered, with other content`
      );
    }

    const deliveredOrder = await changeOrderStatus(transaction, order, { status: 'delivered' });
    checkSegmentTimes(segments, file);
    await replaceTranscript(transaction, file.id, {
      kind: 'human',
      engine: REVIEW_ENGINE,
      providerJobId: contentSha256,
      confidence: 1,
      segments,
    });
    await transaction.database
      .update(reviewPayments)
      .set({ deliveredAt: NOW })
      .where(eq(reviewPayments.orderId, orderId));
    return deliveredOrder;
  });
}
