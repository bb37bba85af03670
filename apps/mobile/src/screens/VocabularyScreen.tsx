// SCAFFOLD
import type { ReactNode } from 'react';

export function VocabularyScreen(): ReactNode {
  return null;
}
