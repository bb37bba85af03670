import { zodResolver } from '@hookform/resolvers/zod';
import { type FileDetails, fileDetailsSchema } from '@quotepin/contracts';
import { formatTimestamp } from '@quotepin/core';
import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { type ReactNode, useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { StackHeader } from '../design/Header';
import { Screen, ScreenBody, ScreenFooter } from '../design/Screen';
import { AttachTranscriptPanel } from '../import/AttachTranscriptPanel';
import type { AttachedSubtitles } from '../import/readSubtitles';
import { saveDraft } from '../import/saveDraft';
import { TitleAndTagFields } from '../library/TitleAndTagFields';
import { LanguageField, SpeakerCountField } from '../library/TranscriptionFields';
import { DiscardGuard } from '../navigation/DiscardGuard';
import type { ScreenProps } from '../navigation/routes';
import { useSession } from '../session/useSession';

export function NameAndSaveScreen({ navigation, route }: ScreenProps<'NameAndSave'>): ReactNode {
  const { file } = route.params.draft;
  const { t } = useTranslation();
  const session = useSession();
  const [subtitles, setSubtitles] = useState<AttachedSubtitles>();
  const { control, formState, handleSubmit } = useForm<FileDetails>({
    resolver: zodResolver(fileDetailsSchema),
    defaultValues: file,
  });
  const saving = useMutation({
    mutationFn: (details: FileDetails) =>
      saveDraft(session, { ...route.params, details, subtitles }),
    onSuccess: () => navigation.replace('FileDetail', { fileId: file.id, isNew: true }),
  });
  // A recording uploads however this screen is left.
  useEffect(() => () => session.push.releaseFile(file.id), [file.id, session]);

  const isImport = file.source === 'imported';
  const summary = compact([
    t(`import.mediaType.${file.mediaType}`),
    file.durationSec > 0 && formatTimestamp(file.durationSec * 1000),
    t('import.size', { megabytes: file.sizeBytes / 1e6 }),
  ]);

  return (
    <Screen>
      <StackHeader title={t('import.saveTitle')} subtitle={summary.join(' · ')} />
      <ScreenBody>
        <TitleAndTagFields control={control} />
        <Controller
          control={control}
          name="language"
          render={({ field }) => <LanguageField value={field.value} onChange={field.onChange} />}
        />
        {!subtitles && (
          <Controller
            control={control}
            name="speakerCount"
            render={({ field }) => (
              <SpeakerCountField value={field.value ?? null} onChange={field.onChange} />
            )}
          />
        )}
        {isImport && <AttachTranscriptPanel subtitles={subtitles} onChange={setSubtitles} />}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('common.save')}
          isLoading={saving.isPending}
          onPress={handleSubmit(details => saving.mutate(details))}
        />
      </ScreenFooter>
      <DiscardGuard
        isActive={formState.isDirty}
        title={t(`import.discard.${file.source}.title`)}
        message={t(`import.discard.${file.source}.message`)}
      />
    </Screen>
  );
}
