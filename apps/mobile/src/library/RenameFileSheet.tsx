import { zodResolver } from '@hookform/resolvers/zod';
import { type FileDetails, fileDetailsSchema, type MediaFile } from '@quotepin/contracts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { Sheet } from '../design/Sheet';
import { useEnqueue } from '../session/useEnqueue';
import { TitleAndTagFields } from './TitleAndTagFields';
import { renameFileOperation } from './operations';

interface RenameFileSheetProps {
  file: MediaFile;
  onClose(): void;
}

export function RenameFileSheet({ file, onClose }: RenameFileSheetProps): ReactNode {
  const { t } = useTranslation();
  const renameFile = useEnqueue(renameFileOperation, onClose);
  const {
    control,
    formState: { dirtyFields, isDirty },
    handleSubmit,
  } = useForm<FileDetails>({ resolver: zodResolver(fileDetailsSchema), defaultValues: file });

  // An unchanged field is not sent, so that it cannot overwrite another device's change.
  const saveChanges = handleSubmit(({ title, tag }) => {
    if (!isDirty) return onClose();
    renameFile({
      fileId: file.id,
      ...(dirtyFields.title && { title }),
      ...(dirtyFields.tag && { tag: tag || null }),
    });
  });

  return (
    <Sheet title={t('library.rename')} onClose={() => saveChanges()}>
      <TitleAndTagFields control={control} />
      <Button label={t('common.save')} onPress={saveChanges} />
      <Button variant="outlined" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
