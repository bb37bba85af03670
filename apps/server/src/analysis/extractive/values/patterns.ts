// Regular expression fragments for the text that `normalizeNumbers` returns.

export const MONTH =
  '(?:january|february|march|april|may|june|july|august|september|october|november|december)';

export const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';

export const TIME_UNIT = '(?:second|minute|hour|day|night|week|fortnight|month|year|decade)';

export const CLOCK_HOUR = '(?:1[0-2]|[1-9])';

/** A lookahead for punctuation or a function word, which shows that a number modifies no noun. */
export const PHRASE_END =
  '(?=$| ?[,;:.!?](?!\\d)| (?:i|we|he|she|they|it|you|on|in|at|that|this|the|when|and|but|so|or|because|with|for|as|by|sharp|last|yesterday|today|tomorrow|tonight|every|maybe|yes|yeah|right|just|like|same|after|before|my)\\b(?! \\d+ [a-z]+s\\b))';
