import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Emblem } from './Emblem';

/** An emblem, a title and what to do next. `children` are its buttons. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.state}>
      <Emblem icon={icon} />
      <View style={styles.texts}>
        <AppText variant="figure" align="center" role="heading">
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  actions: { alignSelf: 'stretch', gap: spacing.sm },
});
