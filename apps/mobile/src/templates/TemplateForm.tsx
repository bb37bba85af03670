import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_TEMPLATE_SECTION_COUNT,
  type Template,
  type TemplateContent,
  templateContentSchema,
  templateFieldSchema,
} from '@quotepin/contracts';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Controller, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Button } from '../design/Button';
import { ConfirmSheet } from '../design/ConfirmSheet';
import { FormField } from '../design/FormField';
import { ScreenBody, ScreenFooter } from '../design/Screen';
import { SelectField } from '../design/SelectField';
import { DiscardGuard } from '../navigation/DiscardGuard';
import { useAppNavigation } from '../navigation/routes';
import { useEnqueue } from '../session/useEnqueue';
import { SectionFields } from './SectionFields';
import { deleteTemplateOperation, saveTemplateOperation } from './operations';

const EMPTY_SECTION = { heading: '', question: '' };
const EMPTY_TEMPLATE: TemplateContent = {
  field: 'Legal',
  name: '',
  description: '',
  prompt: '',
  sections: [EMPTY_SECTION],
};

/** Edits one of the user's templates, or a new one when `template` is undefined. */
export function TemplateForm({ template }: { template: Template | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [id] = useState(() => template?.id ?? createUuid());
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const saveTemplate = useEnqueue(saveTemplateOperation, () => navigation.popTo('Tabs'));
  const deleteTemplate = useEnqueue(deleteTemplateOperation, () => navigation.popTo('Tabs'));
  const { control, formState, handleSubmit } = useForm<TemplateContent>({
    resolver: zodResolver(templateContentSchema),
    defaultValues: template ?? EMPTY_TEMPLATE,
  });
  const sections = useFieldArray({ control, name: 'sections' });
  const fieldOptions = templateFieldSchema.options.map(value => ({
    value,
    label: t(`templates.field.${value}`),
  }));

  return (
    <>
      <ScreenBody>
        <FormField
          control={control}
          name="name"
          label={t('templates.name')}
          invalidMessage={t('templates.nameInvalid')}
        />
        <Controller
          control={control}
          name="field"
          render={({ field }) => (
            <SelectField
              label={t('templates.fieldLabel')}
              value={field.value}
              options={fieldOptions}
              onChange={field.onChange}
            />
          )}
        />
        <FormField
          control={control}
          name="description"
          label={t('templates.description')}
          invalidMessage={t('templates.descriptionInvalid')}
        />
        {sections.fields.map((section, index) => (
          <SectionFields
            key={section.id}
            control={control}
            index={index}
            onReplace={newSection => sections.update(index, newSection)}
            onRemove={sections.fields.length > 1 ? () => sections.remove(index) : undefined}
          />
        ))}
        <Button
          variant="outlined"
          icon={Plus}
          label={t('templates.addSection')}
          isDisabled={sections.fields.length >= MAX_TEMPLATE_SECTION_COUNT}
          onPress={() => sections.append(EMPTY_SECTION)}
        />
        <FormField
          multiline
          control={control}
          name="prompt"
          label={t('templates.prompt')}
          hint={t('templates.promptHint')}
          invalidMessage={t('templates.promptInvalid')}
        />
        {template && (
          <Button
            variant="danger"
            label={t('templates.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('common.save')}
          onPress={handleSubmit(content => saveTemplate({ id, content }))}
        />
      </ScreenFooter>
      <DiscardGuard
        isActive={formState.isDirty}
        title={t('templates.discardTitle')}
        message={t('templates.discardMessage')}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title={t('templates.deleteTitle')}
          message={t('templates.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteTemplate({ id })}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
