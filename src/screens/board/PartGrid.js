import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { PartCell } from './PartCell';

export function PartGrid({ book, parts, userId, namesByUserId, onPartPress }) {
  return (
    <View style={styles.grid}>
      {parts.map((part) => (
        <PartCell
          key={part.index}
          book={book}
          part={part}
          isOwn={part.claimedBy === userId}
          ownerName={namesByUserId.get(part.claimedBy)}
          onPress={onPartPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: 1 - spacing.xs },
});
