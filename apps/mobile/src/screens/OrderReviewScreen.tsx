// SCAFFOLD
import type { ReactNode } from 'react';

export function OrderReviewScreen(): ReactNode {
  return null;
}
