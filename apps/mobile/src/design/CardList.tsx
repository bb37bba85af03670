import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCell } from './ListCell';
import { gap, padding } from './tokens';

/** FlashList keeps the first visible row in place by default, which hides a row added at the top. */
const SHOW_PREPENDED_ROWS = { disabled: true };

function CardSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A virtualized list of cards with the page's padding. */
export function CardList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={CardSeparator}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_PREPENDED_ROWS}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: padding.page, paddingTop: gap.small },
  separator: { height: gap.medium },
});
