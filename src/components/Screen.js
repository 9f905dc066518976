import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing } from '../theme';
import { FormScrollView } from './FormScrollView';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader } from './ScreenHeader';

/** The padding, gap and width of a screen's content, for a list that scrolls by itself. */
export const screenContentStyle = {
  flexGrow: 1,
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  gap: spacing.lg,
  padding: spacing.lg,
  paddingTop: spacing.sm,
};

/**
 * The frame of every screen: safe areas, keyboard, header, scrolling content and a fixed footer.
 * Without `title` there is no header. With `isScrollable={false}` children fill the body unpadded.
 */
export function Screen({
  title,
  subtitle,
  headerActions,
  onBack,
  footer,
  isScrollable = true,
  refreshControl,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {title !== undefined && (
          <ScreenHeader title={title} subtitle={subtitle} actions={headerActions} onBack={onBack} />
        )}
        {isScrollable ? (
          <FormScrollView
            contentContainerStyle={[screenContentStyle, contentStyle]}
            refreshControl={refreshControl}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.body, contentStyle]}>{children}</View>
        )}
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
