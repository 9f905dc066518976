import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../store/useToastStore';
import { createThemedStyles, radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 8000;

function Toast({ style }) {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <View style={[styles.toast, style]}>
      <AppText color="background" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="header" color="primaryTint" style={styles.actionLabel}>
            {toast.action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** Draws the current toast above the screen's footer, announces it and hides it after a delay. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const footerHeight = useToastStore((state) => state.footerHeight);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (Keyboard.isVisible()) return <TopToast />;
  return <Toast style={{ bottom: insets.bottom + footerHeight + spacing.sm }} />;
}

/** The toast clear of a keyboard or a sheet. A sheet's modal hides ToastHost, so it draws this. */
export function TopToast() {
  const insets = useSafeAreaInsets();
  return <Toast style={{ top: insets.top + spacing.sm }} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: sizes.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  message: {
    flexGrow: 1,
    flexBasis: '55%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
