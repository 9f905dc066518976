import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { COMPACT_FONT_SCALE, createThemedStyles, radius, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { OrnamentDivider } from './OrnamentDivider';

const QR_SIZE = 184;

/** A 6-character `code` with its link as a QR image and as text. `ref` allows a capture. */
export function CodeCard({ ref, title, code, url }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Card ref={ref} collapsable={false} style={styles.card}>
      {title ? (
        <AppText variant="figure" align="center">
          {title}
        </AppText>
      ) : null}
      <View accessible role="img" aria-label={t('qrCode')} style={styles.qrFrame}>
        <QRCode
          value={url}
          size={QR_SIZE}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <OrnamentDivider />
      <AppText
        variant="display"
        color="primary"
        selectable
        aria-label={[...code].join(' ')}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.code}
      >
        {code}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center" selectable style={styles.url}>
        {url}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center', borderRadius: radius.feature, paddingVertical: spacing.xl },
  qrFrame: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.qrBackground,
  },
  url: { alignSelf: 'stretch' },
  code: { letterSpacing: spacing.sm, paddingLeft: spacing.sm },
}));
