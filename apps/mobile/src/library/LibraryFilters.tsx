import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../design/Chip';
import { type LibraryFilter, STATUS_GROUPS } from './libraryFilter';

interface LibraryFiltersProps {
  filter: LibraryFilter;
  tags: string[];
  onChange(filter: LibraryFilter): void;
}

export function LibraryFilters({ filter, tags, onChange }: LibraryFiltersProps): ReactNode {
  const { t } = useTranslation();

  function toggleFilter<Key extends keyof LibraryFilter>(
    key: Key,
    value: LibraryFilter[Key]
  ): void {
    onChange({ ...filter, [key]: filter[key] === value ? undefined : value });
  }

  return (
    <ChipRow>
      <Chip
        label={t('library.filters.all')}
        isSelected={!filter.statusGroup && !filter.tag}
        onPress={() => onChange({})}
      />
      {STATUS_GROUPS.map(group => (
        <Chip
          key={group}
          label={t(`library.filters.${group}`)}
          isSelected={filter.statusGroup === group}
          onPress={() => toggleFilter('statusGroup', group)}
        />
      ))}
      {tags.map(tag => (
        <Chip
          key={tag}
          icon={Tag}
          label={tag}
          isSelected={filter.tag === tag}
          onPress={() => toggleFilter('tag', tag)}
        />
      ))}
    </ChipRow>
  );
}
