import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusLabel } from '../design/StatusLabel';
import type { ColorName } from '../design/tokens';
import type { FileState } from './fileState';

const STATE_COLORS: Record<FileState['kind'], ColorName> = {
  local: 'secondary',
  remote: 'secondary',
  uploading: 'accent',
  uploaded: 'accent',
  transcribing: 'accent',
  ready: 'success',
  outOfMinutes: 'warning',
  uploadFailed: 'danger',
  failed: 'danger',
};

export function FileStatusLabel({ state }: { state: FileState }): ReactNode {
  const { t } = useTranslation();
  const percent = 'fraction' in state ? Math.floor(state.fraction * 100) : undefined;
  return (
    <StatusLabel
      label={t(`library.status.${state.kind}`, { percent })}
      color={STATE_COLORS[state.kind]}
    />
  );
}
