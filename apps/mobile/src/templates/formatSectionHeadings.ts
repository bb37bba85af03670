import type { Template } from '@quotepin/contracts';

export function formatSectionHeadings({ sections }: Template): string {
  return sections.map(section => section.heading).join(' · ');
}
