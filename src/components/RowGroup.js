import { Children } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Card } from './Card';

/** A card of rows with hairlines between them. */
export function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separator}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingVertical: 0 },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
}));
