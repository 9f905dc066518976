import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE, sizes, spacing } from '../theme';
import { AppText, FontScaleLimitContext } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { TopToast } from './ToastHost';

function SheetModal({ onClose, title, subtitle, leading, maxHeightRatio = 0.9, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [heightAboveKeyboard, setHeightAboveKeyboard] = useState(windowHeight);
  // The library does not limit the sheet to its container, and ignores a move to position 0.
  const maxHeight = Math.min(
    windowHeight * maxHeightRatio,
    heightAboveKeyboard - insets.top - spacing.sm,
  );

  // KeyboardAvoidingView does not notice a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  // A link or a reminder can open another screen. On iOS the modal would stay above that screen.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <GestureHandlerRootView
          testID="sheet-container"
          onLayout={(event) => setHeightAboveKeyboard(event.nativeEvent.layout.height)}
          onAccessibilityEscape={onClose}
          style={styles.fill}
        >
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableContentPanningGesture={false}
            onClose={onClose}
            topInset={insets.top}
            maxDynamicContentSize={maxHeight}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
          >
            <FormScrollView component={BottomSheetScrollView}>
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
            </FormScrollView>
          </BottomSheet>
          <TopToast />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * A bottom sheet as tall as its content, up to `maxHeightRatio` of the window.
 * It is a native modal, so show one at a time: iOS cannot present two siblings together.
 */
export function Sheet({ isVisible, ...modalProps }) {
  // A sheet scrolls, so it lifts the font scale limit of a footer that opened it.
  return isVisible ? (
    <FontScaleLimitContext value={MAX_FONT_SCALE}>
      <SheetModal {...modalProps} />
    </FontScaleLimitContext>
  ) : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  close: { alignSelf: 'flex-start', marginRight: -spacing.sm },
});
