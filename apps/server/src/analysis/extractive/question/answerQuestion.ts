import { maxBy } from 'es-toolkit';

import type { AnalysisDocument, Claim } from '../../../adapters/analyzer/transcriptAnalyzer';
import { createClaim } from '../text/createClaim';
import { isWord, tokenizeSentences } from '../text/tokenizer';
import { splitTurns } from '../text/turns';

export function answerQuestion(prompt: string, documents: AnalysisDocument[]): Claim[] {
  const terms = tokenizeSentences(prompt)
    .flat()
    .filter(token => isWord(token) && !token.isStopWord);
  const candidates = documents
    .flatMap(splitTurns)
    .filter(turn => !turn.sentences.at(-1)?.isQuestion)
    .map(turn => {
      const tokens = [...turn.questionSentences, ...turn.sentences].flatMap(({ tokens }) => tokens);
      const stems = new Set(tokens.map(token => token.stem));
      return { turn, matchCount: terms.filter(term => stems.has(term.stem)).length };
    });
  const best = maxBy(candidates, candidate => candidate.matchCount);
  if (!best || best.matchCount * 2 <= terms.length) return [];
  return [createClaim(best.turn.sentences, best.turn.questionSentences)];
}
