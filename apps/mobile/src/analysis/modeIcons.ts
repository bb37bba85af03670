import type { AnalysisMode } from '@quotepin/contracts';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import List from 'lucide-react-native/icons/list';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Quote from 'lucide-react-native/icons/quote';

import type { IconGlyph } from '../design/Icon';

export const MODE_ICONS: Record<AnalysisMode, IconGlyph> = {
  question: MessageCircleQuestionMark,
  summary: List,
  quotes: Quote,
  contradictions: GitCompareArrows,
  template: LayoutTemplate,
};
