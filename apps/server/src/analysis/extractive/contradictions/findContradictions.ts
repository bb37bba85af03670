import { omit, orderBy, uniqBy } from 'es-toolkit';

import type { AnalysisDocument, Claim } from '../../../adapters/analyzer/transcriptAnalyzer';
import { splitTurns } from '../text/turns';
import { createConflictClaim } from './createConflictClaim';
import { findDenials } from './findDenials';
import { findValueConflicts } from './findValueConflicts';
import { findPolarStatements } from './polarStatements';
import { splitLongSentences } from './splitLongSentences';
import type { Conflict, PolarStatement, ValueStatement } from './statement';
import { createTermMatcher } from './termMatcher';
import { findValueStatements } from './valueStatements';

/** Returns the conflicts between statements of different documents, strongest first. */
export function findContradictions(documents: AnalysisDocument[]): Claim[] {
  const turnsByDocument = documents.map(document => splitTurns(document).map(splitLongSentences));
  const turns = turnsByDocument.flat();
  const matcher = createTermMatcher(turns.flatMap(turn => turn.sentences));
  const conflicts = [
    ...findValueConflicts(turnsByDocument.flatMap(findValueStatements), matcher),
    ...findDenials(turns.flatMap(findPolarStatements), matcher),
  ];
  return uniqBy(orderBy(conflicts, ['score'], ['desc']), getConflictKey).map(createConflictClaim);
}

function getConflictKey({ statements }: Conflict<ValueStatement | PolarStatement>): string {
  return statements.map(getStatementKey).sort().join();
}

/** A speaker who repeats a value, or denies one statement twice in a turn, adds no finding. */
function getStatementKey(statement: ValueStatement | PolarStatement): string | undefined {
  const { turn, sentence } = statement;
  if ('value' in statement) {
    const meaning = omit(statement.value, ['start', 'end', 'text', 'hedge', 'precision']);
    return JSON.stringify([sentence.document.fileId, turn.speaker, meaning]);
  }
  return (statement.isNegative ? turn.sentences[0] : sentence)?.parts[0]?.segment.id;
}
