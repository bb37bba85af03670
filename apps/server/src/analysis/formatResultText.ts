import type { Analysis, ResultClaim } from '@quotepin/contracts';

const NO_SUPPORT_TEXT = 'No supporting passage found';

function formatClaims(claims: ResultClaim[]): string[] {
  if (claims.length === 0) return [NO_SUPPORT_TEXT];
  return claims.map(
    ({ text, markers }) =>
      `${text} ${markers.map(marker => `[${marker}]`).join('') || `(${NO_SUPPORT_TEXT})`}`
  );
}

/** Writes one claim a line. A template's result also has a line for each section heading. */
export function formatResultText({
  mode,
  sections,
  coverage,
}: Pick<Analysis, 'mode' | 'sections' | 'coverage'>): string {
  if (mode === 'template')
    return sections
      .flatMap(({ heading, claims }) => [...(heading ? [heading] : []), ...formatClaims(claims)])
      .join('\n');

  // An answer has a heading only when it is uncertain, which each of its lines must say.
  const heading = sections[0]?.heading;
  const prefix = mode === 'question' && heading ? `(${heading}) ` : '';
  const claims = sections.flatMap(section => section.claims);
  if (mode === 'contradictions' && claims.length === 0)
    return `${NO_SUPPORT_TEXT}. Kinds of conflict checked: ${coverage?.contradictionKinds.join(', ')}.`;
  return formatClaims(claims)
    .map(line => prefix + line)
    .join('\n');
}
