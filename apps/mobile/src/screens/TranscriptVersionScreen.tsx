// SCAFFOLD
import type { ReactNode } from 'react';

export function TranscriptVersionScreen(): ReactNode {
  return null;
}
