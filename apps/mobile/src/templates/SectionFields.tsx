import { factKindSchema, type TemplateContent } from '@quotepin/contracts';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { FormField } from '../design/FormField';
import { Panel } from '../design/Panel';
import { SelectField } from '../design/SelectField';

interface SectionFieldsProps {
  control: Control<TemplateContent>;
  index: number;
  onReplace(section: TemplateContent['sections'][number]): void;
  /** Absent for the only section. */
  onRemove?(): void;
}

export function SectionFields({
  control,
  index,
  onReplace,
  onRemove,
}: SectionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const section = useWatch({ control, name: 'sections' })[index];
  if (!section) return null;
  const { heading } = section;
  const options = [
    { value: null, label: t('templates.answerToQuestion') },
    ...factKindSchema.options.map(value => ({ value, label: t(`templates.factKind.${value}`) })),
  ];
  return (
    <Panel title={t('templates.section', { number: index + 1 })}>
      <FormField
        control={control}
        name={`sections.${index}.heading`}
        label={t('templates.heading')}
        invalidMessage={t('templates.headingInvalid')}
      />
      <SelectField
        label={t('templates.content')}
        value={'factKind' in section ? section.factKind : null}
        options={options}
        onChange={factKind =>
          onReplace(factKind ? { heading, factKind } : { heading, question: '' })
        }
      />
      {!('factKind' in section) && (
        <FormField
          control={control}
          name={`sections.${index}.question`}
          label={t('templates.question')}
          invalidMessage={t('templates.questionInvalid')}
        />
      )}
      {onRemove && (
        <Button variant="plain" label={t('templates.removeSection')} onPress={onRemove} />
      )}
    </Panel>
  );
}
