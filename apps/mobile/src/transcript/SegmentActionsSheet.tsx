import type { MediaFile, Segment } from '@quotepin/contracts';
import { findSegmentAtTime, formatTimestamp } from '@quotepin/core';
import { useMutation } from '@tanstack/react-query';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { addBookmarkOperation, deleteBookmarkOperation } from '../bookmarks/operations';
import { useBookmarks } from '../bookmarks/useBookmarks';
import { MenuRow } from '../design/MenuRow';
import { Sheet } from '../design/Sheet';
import { shareQuote } from '../export/shareExports';
import { useEnqueue } from '../session/useEnqueue';
import { useSession } from '../session/useSession';

interface SegmentActionsSheetProps {
  file: MediaFile;
  segment: Segment;
  segments: Segment[];
  onEdit(segment: Segment): void;
  onClose(): void;
}

export function SegmentActionsSheet({
  file,
  segment,
  segments,
  onEdit,
  onClose,
}: SegmentActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const addBookmark = useEnqueue(addBookmarkOperation, onClose);
  const deleteBookmark = useEnqueue(deleteBookmarkOperation, onClose);
  const sharing = useMutation({
    mutationFn: () => shareQuote(session, file, segment),
    onSuccess: onClose,
  });
  const bookmarks = useBookmarks(file.id).filter(
    ({ timeMs }) => (findSegmentAtTime(segments, timeMs)?.index ?? 0) === segment.index
  );

  return (
    <Sheet
      title={t('transcript.passageAt', { time: formatTimestamp(segment.startMs) })}
      onClose={onClose}
    >
      <MenuRow
        icon={Quote}
        label={t('transcript.shareQuote')}
        description={t('transcript.shareQuoteDescription')}
        onPress={sharing.mutate}
      />
      <MenuRow icon={Pencil} label={t('transcript.editPassage')} onPress={() => onEdit(segment)} />
      {bookmarks.length === 0 && (
        <MenuRow
          icon={BookmarkPlus}
          label={t('transcript.addBookmark')}
          onPress={() =>
            addBookmark({ id: createUuid(), fileId: file.id, timeMs: segment.startMs })
          }
        />
      )}
      {bookmarks.map(({ id, fileId, timeMs }) => (
        <MenuRow
          key={id}
          icon={BookmarkX}
          label={t('transcript.removeBookmark', { time: formatTimestamp(timeMs) })}
          onPress={() => deleteBookmark({ id, fileId })}
        />
      ))}
    </Sheet>
  );
}
