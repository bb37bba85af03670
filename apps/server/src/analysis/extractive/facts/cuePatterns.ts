// The patterns match `Sentence.normalText`: lower case, no punctuation, `did not` for `didn't`.

const BE = "(?:is|'s|are|am|was|were)";
const ADVERB = '(?:(?:all|just|also|even|\\w+ly) )?';
const NON_ACTION = '(?:not|never|be|have|see|need|want|say|know|all|just|also|\\w+(?<!p)ly)\\b';
const NOT_REMEMBERED = `not ${ADVERB}(?:recall|recollect|remember|know)`;

function createCuePattern(...cues: string[]): RegExp {
  return new RegExp(`\\b(?:${cues.join('|')})\\b`);
}

export const DECISION_PATTERN = createCuePattern(
  `(?:have|has|had|${BE}|we|they|i|he|she|everyone|board|committee) ${ADVERB}(?:decided|agreed|approved|resolved|voted|chose|chosen|opted|settled on)`,
  `(?:decision|conclusion|plan) ${BE} (?:to|that|made|final)`,
  `(?:we will|we are|let us|let 's) ${ADVERB}(?:go(?:ing)? (?:with|for|ahead)|stick(?:ing)? (?:to|with)|drop(?:ping)?|keep(?:ing)?|cancel\\w*|postpon\\w+|adopt\\w*)`
);

export const ACTION_PATTERN = createCuePattern(
  `(?:i|we|you) (?:will|shall|(?:am|are) (?:going to|gonna)) (?:also )?(?!${NON_ACTION})\\w+`,
  'action (?:item|point)s?|next steps?',
  `${BE} (?:responsible for|in charge of|assigned to)`,
  '(?:please|can you|could you|needs? to|has to|have to|must|will) .*\\b(?:by|before) (?:\\w+day|tomorrow|tonight|next|the end|end of)'
);

export const DEFINITION_PATTERN = createCuePattern(
  `${BE} (?:defined as|known as|called|termed)`,
  '(?<!that |which |this |it |by |no |all |the |a )means|stands for|refers to|short for',
  '(?:what|which) (?:we|they|i) call|we call (?:this|that|it)|(?:i|we) mean by|by \\w+ (?:\\w+ )?(?:i|we) mean',
  'definition of|we define',
  '^an? (?:\\w+ ){1,2}is (?:an?|any|the|when)',
  '(?<!it |that |this )is (?:the|a) (?:process|study|measure|term|ability|tendency|(?:type|form) of)'
);

export const EXAMPLE_PATTERN = createCuePattern(
  'for (?:example|instance)|such as|to illustrate|case in point',
  '(?:an|one|another|\\w+ic|good) example|take the case of'
);

export const OPINION_PATTERN = createCuePattern(
  `(?:i|we) (?:do not |did not |would )?${ADVERB}(?:think|believe|feel|felt|reckon|prefer|rather|liked?|loved?|hated?|enjoy(?:ed)?|agree|disagree)(?= \\S+ \\S+)(?! to\\b)`,
  '(?:my|our) (?:opinion|view|impression|feeling)|personally|seems to me',
  `i ${BE} (?:not |so |very |quite )?${ADVERB}(?:happy|glad|pleased|proud|angry|upset|disappointed|frustrated|worried|afraid|convinced)`
);

export const PROBLEM_PATTERN = createCuePattern(
  '(?<!(?:no|not|not an?|any|without) )(?:problem\\w*|trouble|concerns?|concerned about|worr(?:y|ied)|risk[sy]?|difficult\\w*|complain\\w*|frustrat\\w+|struggl\\w+|obstacles?|drawbacks?|disadvantages?|blockers?|shortage|outage|breakdown|fail\\w*|broken?|fault[sy]?|defect\\w*|errors?|delay\\w*)',
  '(?:an|the|some) issues? (?:with|is)|(?:does|did) not work|went wrong|behind schedule|over budget',
  'too (?:expensive|slow|late|small|big|hard|high|low|complicated)'
);

export const DENIAL_PATTERN = createCuePattern(
  `(?:i|we|he|she|they) (?:have |had |has )?never`,
  `^(?:\\w+ )?(?:i|we) (?:did|was|were|have|had) not(?! ${ADVERB}(?:sure|certain|think|want|like|remember|recall))`,
  `(?:i|we) ${ADVERB}(?:deny|denied|dispute|reject)`,
  `(?:that|it|this) ${BE} ${ADVERB}(?:not true|not correct|false|untrue|a lie)`,
  'at no (?:time|point)|never happened|absolutely not'
);

export const UNCERTAINTY_PATTERN = createCuePattern(
  `(?:i|we) ${ADVERB}(?:do|can|could) ${NOT_REMEMBERED}`,
  `not ${ADVERB}(?:be |quite )?(?:sure|certain)|unsure|no (?:idea|memory|recollection)`,
  '(?:can|could) not (?:say|tell you|swear)|hard to say|if (?:i remember|i recall|memory serves)',
  'as far as i (?:know|recall|remember)|(?:may|might) have been|i forget|my (?:best )?guess',
  '(?<= )i (?:think|believe|guess|suppose)$'
);

export const DOCUMENT_PATTERN = createCuePattern(
  '(?:exhibit|document|contract|agreement|lease|deed|invoice|receipt|memo|memorandum|letter|e-?mail|text message|voicemail|report|affidavit|transcript|spreadsheet|ledger|logbook|diary|photo|photograph|certificate|permit|licen[cs]e|prescription|brochure|paperwork|questionnaire|subpoena|warrant)s?'
);

export const CHECKABLE_PATTERN = createCuePattern(
  'according to|(?:study|studies|research|survey|data|records|figures|statistics) (?:shows?|showed|found)',
  'doubled|tripled|halved|the (?:largest|biggest|highest|lowest|fastest|oldest)'
);

/** Marks a sentence that only supposes or proposes something. */
export const HYPOTHETICAL_PATTERN = createCuePattern(
  'if|whether|unless|maybe|perhaps|might|suppose'
);
