import BookA from 'lucide-react-native/icons/book-a';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../design/MenuRow';
import { Panel } from '../design/Panel';
import { useAppNavigation } from '../navigation/routes';
import { ExportAllSheet } from './ExportAllSheet';

export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <Panel title={t('account.settings')}>
        <MenuRow
          icon={BookA}
          trailingIcon={ChevronRight}
          label={t('account.vocabulary.title')}
          description={t('account.vocabulary.description')}
          onPress={() => navigation.navigate('Vocabulary')}
        />
        <MenuRow
          icon={Smartphone}
          trailingIcon={ChevronRight}
          label={t('account.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
        <MenuRow
          icon={ShieldCheck}
          trailingIcon={ChevronRight}
          label={t('account.security.title')}
          onPress={() => navigation.navigate('Security')}
        />
      </Panel>
      <Panel title={t('account.yourData')}>
        <MenuRow
          icon={Trash}
          trailingIcon={ChevronRight}
          label={t('library.openTrash')}
          onPress={() => navigation.navigate('Trash')}
        />
        <MenuRow
          icon={Download}
          label={t('account.export.title')}
          description={t('account.export.description')}
          onPress={() => setIsExporting(true)}
        />
        <MenuRow
          isDestructive
          icon={UserX}
          trailingIcon={ChevronRight}
          label={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Panel>
      {isExporting && <ExportAllSheet onClose={() => setIsExporting(false)} />}
    </>
  );
}
