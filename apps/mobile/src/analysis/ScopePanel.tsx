import type { MediaFile } from '@quotepin/contracts';
import { MAX_SCOPE_CHARACTER_COUNT } from '@quotepin/core';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { Panel } from '../design/Panel';
import { Text } from '../design/Text';
import { SelectFilesSheet } from './SelectFilesSheet';

interface ScopePanelProps {
  availableFiles: MediaFile[];
  selectedFiles: MediaFile[];
  characterCount: number | undefined;
  onChange(fileIds: string[]): void;
}

export function ScopePanel({
  availableFiles,
  selectedFiles,
  characterCount,
  onChange,
}: ScopePanelProps): ReactNode {
  const { t } = useTranslation();
  const [isSelecting, setIsSelecting] = useState(false);
  return (
    <Panel title={t('analysis.scope')}>
      {selectedFiles.map(file => (
        <Text key={file.id} variant="label" numberOfLines={1}>
          {file.title}
        </Text>
      ))}
      <Text variant="meta" color="muted">
        {characterCount === undefined
          ? t('analysis.counting')
          : t('analysis.scopeSize', {
              count: selectedFiles.length,
              characterCount,
              limit: MAX_SCOPE_CHARACTER_COUNT,
            })}
      </Text>
      <Button
        variant="outlined"
        icon={ListChecks}
        label={t('analysis.selectFiles')}
        onPress={() => setIsSelecting(true)}
      />
      {isSelecting && (
        <SelectFilesSheet
          files={availableFiles}
          selectedIds={selectedFiles.map(file => file.id)}
          onChange={onChange}
          onClose={() => setIsSelecting(false)}
        />
      )}
    </Panel>
  );
}
