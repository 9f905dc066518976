import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, opacity, radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetToast } from './ToastHost';

function Backdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={opacity.scrim}
      accessible={false}
    />
  );
}

/**
 * A bottom sheet as tall as its content, up to `maxHeightRatio` of the window.
 * It is a native modal, so show one at a time: iOS cannot present two siblings together.
 */
export function Sheet({
  isVisible,
  onClose,
  title,
  subtitle,
  leading,
  maxHeightRatio = 0.9,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  if (!isVisible) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <GestureHandlerRootView style={styles.fill}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableContentPanningGesture={false}
            onClose={onClose}
            topInset={insets.top}
            maxDynamicContentSize={height * maxHeightRatio}
            backdropComponent={Backdrop}
            backgroundStyle={styles.background}
            handleIndicatorStyle={styles.handle}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                <View style={styles.header}>
                  {leading}
                  <View style={styles.fill}>
                    <AppText variant="figure" role="heading">
                      {title}
                    </AppText>
                    {subtitle ? (
                      <AppText variant="caption" color="textMuted">
                        {subtitle}
                      </AppText>
                    ) : null}
                  </View>
                  <IconButton
                    icon="close"
                    label={t('close')}
                    color="textMuted"
                    onPress={onClose}
                    style={styles.close}
                  />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
          <SheetToast />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  background: { backgroundColor: colors.card, borderRadius: radius.sheet },
  handle: { backgroundColor: colors.border, width: sizes.iconTile },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  close: { alignSelf: 'flex-start', marginRight: -spacing.sm },
}));
