import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Headphones from 'lucide-react-native/icons/headphones';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FeatureRow } from '../billing/FeatureRow';
import { Panel } from '../design/Panel';

export function ReviewTerms(): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel>
      <FeatureRow icon={BadgeCheck} text={t('review.accuracy')} />
      <FeatureRow icon={Headphones} text={t('review.privacy')} />
      <FeatureRow icon={Layers} text={t('review.versions')} />
    </Panel>
  );
}
