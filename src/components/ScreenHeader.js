import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A centred title between the back button and up to two `actions`. */
export function ScreenHeader({ title, subtitle, actions, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState(0);
  const lineProps = {
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  };
  return (
    <View style={styles.header}>
      <View style={[styles.back, { flexBasis: actionsWidth }]}>
        <IconButton
          icon="chevron-back"
          label={t('back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      <View style={styles.titles}>
        <AppText variant="header" role="heading" {...lineProps}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" {...lineProps}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View
        style={styles.actions}
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  // Matches the width of the actions to centre the title, and shrinks first for a long title.
  back: { flexShrink: 1000, minWidth: sizes.touchTarget },
  titles: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', minWidth: sizes.touchTarget },
});
