import type { MediaFile } from '@quotepin/contracts';
import { matchesSearchQuery, parseSearchQuery } from '@quotepin/core';
import { xor } from 'es-toolkit';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { MenuRow } from '../design/MenuRow';
import { Sheet } from '../design/Sheet';
import { Text } from '../design/Text';
import { TextField } from '../design/TextField';
import { formatFileSummary } from '../library/formatFileSummary';

const MAX_FILES_WITHOUT_FILTER = 6;
const PAGE_SIZE = 30;

interface SelectFilesSheetProps {
  files: MediaFile[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
  onClose(): void;
}

export function SelectFilesSheet({
  files,
  selectedIds,
  onChange,
  onClose,
}: SelectFilesSheetProps): ReactNode {
  const { t } = useTranslation();
  const [filterText, setFilterText] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const query = parseSearchQuery(filterText);
  const matchingFiles = files.filter(
    file => query.terms.length === 0 || matchesSearchQuery(`${file.title} ${file.tag ?? ''}`, query)
  );

  return (
    <Sheet
      title={t('analysis.selectFiles')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {files.length > MAX_FILES_WITHOUT_FILTER && (
        <TextField
          isLabelHidden
          label={t('analysis.filterFiles')}
          placeholder={t('analysis.filterFiles')}
          autoCorrect={false}
          value={filterText}
          onChangeText={setFilterText}
        />
      )}
      {matchingFiles.length === 0 && (
        <Text color="secondary">
          {t(files.length === 0 ? 'analysis.noFiles' : 'analysis.noMatchingFiles')}
        </Text>
      )}
      {matchingFiles.slice(0, visibleCount).map(file => (
        <MenuRow
          key={file.id}
          icon={selectedIds.includes(file.id) ? SquareCheck : Square}
          isChecked={selectedIds.includes(file.id)}
          label={file.title}
          description={formatFileSummary(file)}
          onPress={() => onChange(xor(selectedIds, [file.id]))}
        />
      ))}
      {matchingFiles.length > visibleCount && (
        <Button
          variant="plain"
          label={t('analysis.showMoreFiles')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
