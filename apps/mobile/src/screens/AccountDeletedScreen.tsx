// SCAFFOLD
import type { ReactNode } from 'react';

export function AccountDeletedScreen(): ReactNode {
  return null;
}
