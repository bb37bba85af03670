// SCAFFOLD
import type { ReactNode } from 'react';

export function FileDetailScreen(): ReactNode {
  return null;
}
