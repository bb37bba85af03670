import { type AnalysisResponse, analysisResponseSchema } from '@quotepin/contracts';
import { createSafeFileName, formatQuote } from '@quotepin/core';
import { eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import type { Database } from '../../db/database';
import { analyses, citations } from '../../db/tables/analyses';
import { files } from '../../db/tables/files';
import { type ArchiveEntry, formatJson } from './archiveEntry';

function formatAnalysisText(result: AnalysisResponse, titlesByFileId: Map<string, string>): string {
  const { templateName, prompt, resultText } = result.analysis;
  const sources = result.citations.map(({ marker, quote, speaker, fileId, startMs }) => {
    const title = titlesByFileId.get(fileId) ?? '';
    return `[${marker}] ${formatQuote({ text: quote, speaker, title, startMs })}`;
  });
  return `${compact([templateName, prompt, resultText, ...sources]).join('\n\n')}\n`;
}

export async function* readAnalysisEntries(
  database: Database,
  ownerId: string
): AsyncGenerator<ArchiveEntry> {
  const fileRows = await database.select().from(files).where(eq(files.ownerId, ownerId));
  const titlesByFileId = new Map(fileRows.map(file => [file.id, file.title]));
  const analysisRows = await database
    .select()
    .from(analyses)
    .where(eq(analyses.ownerId, ownerId))
    .orderBy(analyses.createdAt);

  for (const [index, analysis] of analysisRows.entries()) {
    const citationRows = await database
      .select()
      .from(citations)
      .where(eq(citations.analysisId, analysis.id))
      .orderBy(citations.marker);
    const result = analysisResponseSchema.parse({ analysis, citations: citationRows });
    const getName = (extension: string): string =>
      `analyses/${createSafeFileName(`${index + 1} ${analysis.templateName ?? analysis.mode}`, extension)}`;
    yield { name: getName('json'), input: formatJson(result) };
    yield { name: getName('txt'), input: formatAnalysisText(result, titlesByFileId) };
  }
}
