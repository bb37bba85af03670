import {
  type AnalysisMode,
  analysisModeSchema,
  MAX_PROMPT_LENGTH,
  type Template,
} from '@quotepin/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../design/Chip';
import { SelectField } from '../design/SelectField';
import { Text } from '../design/Text';
import { TextField } from '../design/TextField';
import { formatSectionHeadings } from '../templates/formatSectionHeadings';
import { MODE_ICONS } from './modeIcons';

export interface TaskInput {
  mode: AnalysisMode;
  question: string;
  /** Its `prompt` holds the user's edits for this run. */
  template: Template | undefined;
}

interface TaskFieldsProps {
  task: TaskInput;
  templates: Template[];
  onChange(task: TaskInput): void;
}

/** The mode of an analysis, with the question or template that the mode needs. */
export function TaskFields({ task, templates, onChange }: TaskFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { mode, question, template } = task;
  return (
    <>
      <ChipGroup>
        {analysisModeSchema.options.map(option => (
          <Chip
            key={option}
            icon={MODE_ICONS[option]}
            label={t(`analysis.mode.${option}`)}
            isSelected={option === mode}
            onPress={() => onChange({ ...task, mode: option })}
          />
        ))}
      </ChipGroup>
      {mode !== 'question' && mode !== 'template' && (
        <Text color="secondary">{t(`analysis.modeDescription.${mode}`)}</Text>
      )}
      {mode === 'question' && (
        <TextField
          multiline
          label={t('analysis.question')}
          placeholder={t('analysis.questionPlaceholder')}
          maxLength={MAX_PROMPT_LENGTH}
          value={question}
          onChangeText={text => onChange({ ...task, question: text })}
        />
      )}
      {mode === 'template' && (
        <SelectField
          label={t('analysis.template')}
          value={template?.id}
          options={templates.map(({ id, name, field }) => ({
            value: id,
            label: name,
            description: t(`templates.field.${field}`),
          }))}
          onChange={id =>
            onChange({ ...task, template: templates.find(option => option.id === id) })
          }
        />
      )}
      {mode === 'template' && template && (
        <TextField
          multiline
          label={t('templates.prompt')}
          hint={formatSectionHeadings(template)}
          maxLength={MAX_PROMPT_LENGTH}
          value={template.prompt}
          onChangeText={prompt => onChange({ ...task, template: { ...template, prompt } })}
        />
      )}
    </>
  );
}
