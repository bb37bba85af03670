import type { FileDetails } from '@quotepin/contracts';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup } from '../design/Chip';
import { FormField } from '../design/FormField';
import { listTags } from './libraryFilter';
import { useLibraryFiles } from './useFiles';

const MAX_SUGGESTED_TAGS = 4;

export function TitleAndTagFields({ control }: { control: Control<FileDetails> }): ReactNode {
  const { t } = useTranslation();
  const { field: tagField } = useController({ control, name: 'tag' });
  const suggestedTags = listTags(useLibraryFiles().data ?? []).slice(0, MAX_SUGGESTED_TAGS);
  return (
    <>
      <FormField
        control={control}
        name="title"
        label={t('library.titleLabel')}
        invalidMessage={t('library.titleInvalid')}
        selectTextOnFocus
        returnKeyType="done"
      />
      <View>
        <FormField
          control={control}
          name="tag"
          label={t('library.tagLabel')}
          placeholder={t('library.tagPlaceholder')}
          invalidMessage={t('library.tagInvalid')}
          returnKeyType="done"
        />
        <ChipGroup>
          {suggestedTags.map(tag => (
            <Chip
              key={tag}
              icon={Tag}
              label={tag}
              isSelected={tag === tagField.value}
              onPress={() => tagField.onChange(tag)}
            />
          ))}
        </ChipGroup>
      </View>
    </>
  );
}
