/** Text with the speaker that the file names for it, if any. */
export interface LabeledText {
  speaker?: string;
  text: string;
}

const LABEL_PATTERN = /^(?:- |>> )?([^:\n]{1,80}):\s+(.+)$/s;
const MAX_NAME_WORD_COUNT = 5;

/** Words that introduce a remark, as in "Note: the meeting moved". */
const REMARK_LABEL_PATTERN =
  /^((side |please )?note|n\.?b\.?|p\.?s\.?|fyi|warning|caution|important|remember|reminder|update|correction|disclaimer|summary|agenda|example|quote|question|answer|problem|result|subject|re|first|second|third|next|finally|also|so|look|listen|(step|tip|rule|item|option|part|chapter|number|exhibit)( \S+)?)$/i;

const NAME_PARTICLES = new Set(['al', 'bin', 'da', 'de', 'del', 'der', 'di', 'la', 'van', 'von']);

function isNameLike(label: string): boolean {
  const words = label.split(' ');
  return (
    words.length <= MAX_NAME_WORD_COUNT &&
    /^\p{L}/u.test(label) &&
    words.every(word => !/^\p{Ll}/u.test(word) || NAME_PARTICLES.has(word))
  );
}

/** Splits "Label: text". Any label but a remark's counts as a speaker. */
export function parseLabel(text: string): LabeledText {
  const [, label, remainingText] = LABEL_PATTERN.exec(text) ?? [];
  if (!label || !remainingText || REMARK_LABEL_PATTERN.test(label.trim())) return { text };
  return { speaker: label.trim(), text: remainingText };
}

/** Splits "Label: text" only when the label is written like a name. */
export function parseNameLabel(text: string): LabeledText {
  const labeledText = parseLabel(text);
  return labeledText.speaker && isNameLike(labeledText.speaker) ? labeledText : { text };
}
