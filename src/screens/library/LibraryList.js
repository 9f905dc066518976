import { FlatList, StyleSheet } from 'react-native';

import { screenContentStyle } from '../../components/Screen';
import { spacing } from '../../theme';

/** The scrolling list below the Library's search field. */
export function LibraryList(listProps) {
  return (
    <FlatList
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ content: { ...screenContentStyle, gap: spacing.sm } });
