import FileUp from 'lucide-react-native/icons/file-up';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../design/IconButton';
import { MenuRow } from '../design/MenuRow';
import { Sheet } from '../design/Sheet';
import { padding } from '../design/tokens';
import { useAppNavigation } from '../navigation/routes';

export function AddFileButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openScreen(name: 'Record' | 'Import'): void {
    setIsMenuOpen(false);
    navigation.navigate(name);
  }

  return (
    <View style={styles.floating}>
      <IconButton
        isFilled
        icon={Plus}
        label={t('library.add')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <Sheet title={t('library.add')} onClose={() => setIsMenuOpen(false)}>
          <MenuRow
            icon={Mic}
            label={t('library.record')}
            description={t('library.recordDescription')}
            onPress={() => openScreen('Record')}
          />
          <MenuRow
            icon={FileUp}
            label={t('library.import')}
            description={t('library.importDescription')}
            onPress={() => openScreen('Import')}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { bottom: padding.page, position: 'absolute', right: padding.page },
});
