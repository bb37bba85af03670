import { MAX_TOPIC_LENGTH, type MediaFile, type Template } from '@quotepin/contracts';
import { findScopeError } from '@quotepin/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { Notice } from '../design/Notice';
import { ScreenBody, ScreenFooter } from '../design/Screen';
import { TextField } from '../design/TextField';
import { describeErrorCode } from '../i18n/describeError';
import type { RouteParams } from '../navigation/routes';
import { ScopePanel } from './ScopePanel';
import { TaskFields, type TaskInput } from './TaskFields';
import type { AnalysisSettings } from './operations';
import { useRunAnalysis } from './useRunAnalysis';
import { useScopeCharacterCount } from './useScopeCharacterCount';

interface AskFormProps {
  initialValues: RouteParams['Ask'];
  files: MediaFile[];
  templates: Template[];
}

/** Returns undefined while the mode lacks its question or its template. */
function getTaskSettings({
  mode,
  question,
  template,
}: TaskInput): Omit<AnalysisSettings, 'fileIds' | 'topic'> | undefined {
  if (mode === 'template')
    return (
      template && {
        mode,
        prompt: template.prompt,
        templateId: template.id,
        templateName: template.name,
      }
    );
  const prompt = mode === 'question' ? question.trim() : '';
  return mode === 'question' && !prompt
    ? undefined
    : { mode, prompt, templateId: null, templateName: null };
}

export function AskForm({ initialValues, files, templates }: AskFormProps): ReactNode {
  const { t } = useTranslation();
  const runAnalysis = useRunAnalysis();
  const [fileIds, setFileIds] = useState(initialValues.fileIds ?? []);
  const [topic, setTopic] = useState('');
  const [task, setTask] = useState<TaskInput>({
    mode: initialValues.mode ?? 'question',
    question: '',
    template: templates.find(template => template.id === initialValues.templateId),
  });

  const availableFiles = files.filter(
    file => file.transcriptId !== null || file.status !== 'failed'
  );
  const selectedFiles = availableFiles.filter(file => fileIds.includes(file.id));
  const characterCount = useScopeCharacterCount(selectedFiles, topic);
  const hasUnmatchedTopic =
    topic.trim() !== '' &&
    characterCount === 0 &&
    selectedFiles.some(file => file.status === 'ready');
  const scopeError =
    findScopeError(task.mode, selectedFiles.length, characterCount ?? 0) ??
    (hasUnmatchedTopic ? 'unmatched_topic' : undefined);
  const taskSettings = getTaskSettings(task);
  const canRun =
    taskSettings && selectedFiles.length > 0 && characterCount !== undefined && !scopeError;

  return (
    <>
      <ScreenBody>
        <TaskFields task={task} templates={templates} onChange={setTask} />
        <ScopePanel
          availableFiles={availableFiles}
          selectedFiles={selectedFiles}
          characterCount={characterCount}
          onChange={setFileIds}
        />
        <TextField
          label={t('analysis.topic')}
          hint={t('analysis.topicHint')}
          placeholder={t('analysis.topicPlaceholder')}
          autoCapitalize="none"
          maxLength={MAX_TOPIC_LENGTH}
          value={topic}
          onChangeText={setTopic}
        />
      </ScreenBody>
      <ScreenFooter>
        {scopeError && <Notice tone="warning" message={describeErrorCode(t, scopeError)} />}
        <Button
          label={t('analysis.run')}
          isDisabled={!canRun}
          onPress={() =>
            canRun &&
            runAnalysis({
              ...taskSettings,
              topic: topic.trim(),
              fileIds: selectedFiles.map(file => file.id),
            })
          }
        />
      </ScreenFooter>
    </>
  );
}
