import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../design/ConfirmSheet';
import { IconButton } from '../design/IconButton';
import { shareTextDocument } from '../export/shareExports';
import { useAppNavigation } from '../navigation/routes';
import { useEnqueue } from '../session/useEnqueue';
import { useSession } from '../session/useSession';
import { formatResultDocument, getAnalysisTitle } from './describeAnalysis';
import type { AnalysisResult } from './loadResult';
import { deleteAnalysisOperation } from './operations';

export function ResultActions({ result }: { result: AnalysisResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const { analysis } = result;
  const deleteAnalysis = useEnqueue(deleteAnalysisOperation, () => navigation.goBack());
  const sharing = useMutation({
    mutationFn: () =>
      shareTextDocument(session, {
        title: getAnalysisTitle(t, analysis),
        text: formatResultDocument(t, result),
        fileIds: analysis.fileIds,
      }),
  });

  return (
    <>
      {analysis.status === 'done' && (
        <IconButton icon={Share} label={t('analysis.export')} onPress={sharing.mutate} />
      )}
      <IconButton icon={Trash} label={t('analysis.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('analysis.deleteTitle')}
          message={t('analysis.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteAnalysis({ id: analysis.id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
