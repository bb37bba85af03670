import { orderBy, uniqBy } from 'es-toolkit';

import type { AnalysisDocument, Claim } from '../../../adapters/analyzer/transcriptAnalyzer';
import { splitTurns } from '../text/turns';

import { createConflictClaim } from './createConflictClaim';
import { findDenials } from './findDenials';
import { findValueConflicts } from './findValueConflicts';
import { findPolarStatements } from './polarStatements';
import { createTermMatcher } from './termMatcher';
import { findValueStatements } from './valueStatements';

/** Returns the conflicts between statements of different documents, strongest first. */
export function findContradictions(documents: AnalysisDocument[]): Claim[] {
  const turnsByDocument = documents.map(splitTurns);
  const turns = turnsByDocument.flat();
  const matcher = createTermMatcher(turns.flatMap(turn => turn.sentences));
  const conflicts = [
    ...findValueConflicts(turnsByDocument.flatMap(findValueStatements), matcher),
    ...findDenials(turns.flatMap(findPolarStatements), matcher),
  ];
  const claims = orderBy(conflicts, ['score'], ['desc']).map(createConflictClaim);
  return uniqBy(claims, getClaimKey);
}

function getClaimKey({ references, contradiction }: Claim): string {
  const citations = references.map(
    ({ segmentId, quote }) => `${segmentId} ${contradiction?.kind === 'denial' ? '' : quote}`
  );
  return [contradiction?.kind, ...citations.sort()].join('\n');
}
