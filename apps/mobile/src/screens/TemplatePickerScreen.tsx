// SCAFFOLD
import type { ReactNode } from 'react';

export function TemplatePickerScreen(): ReactNode {
  return null;
}
