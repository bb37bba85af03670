import type { Analysis } from '@quotepin/contracts';
import { and, inArray, notInArray } from 'drizzle-orm';

import { postAnalysis } from '../api/analysisApi';
import { analyses, files } from '../storage/schema';
import { createDeleteOperation } from '../sync/createDeleteOperation';
import type { QueueOperation } from '../sync/queueOperation';

export type AnalysisSettings = Pick<
  Analysis,
  'mode' | 'fileIds' | 'prompt' | 'topic' | 'templateId' | 'templateName'
>;

export const runAnalysisOperation: QueueOperation<
  AnalysisSettings & Pick<Analysis, 'id' | 'ownerId' | 'createdAt'>
> = {
  entity: 'analyses',
  op: 'upsert',
  getTarget: ({ id }) => ({ entityId: id, orderingKey: id }),

  async applyLocally(queries, request) {
    await queries
      .insert(analyses)
      .values({
        ...request,
        changeSequence: 0,
        status: 'pending',
        resultText: '',
        sections: [],
        hasPurgedSource: false,
      })
      .onConflictDoNothing();
  },

  // Waits until the files are transcribed, and the earlier edits to them and to the template are sent.
  async isReady(queries, { fileIds, templateId }, earlierItems) {
    if (
      earlierItems.some(
        ({ orderingKey }) => fileIds.includes(orderingKey) || orderingKey === templateId
      )
    )
      return false;
    return (
      (await queries.$count(
        files,
        and(inArray(files.id, fileIds), notInArray(files.status, ['ready', 'failed']))
      )) === 0
    );
  },

  async send({ api }, request) {
    const { analysis, citations } = await postAnalysis(api, request);
    return { analyses: [analysis], citations };
  },
};

export const deleteAnalysisOperation = {
  ...createDeleteOperation('analyses'),
  supersedesEarlierItems: true,
};
