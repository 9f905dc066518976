import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIdentity } from '../hooks/useIdentity';
import { useSharing } from '../hooks/useSharing';
import { showToast } from '../store/useToastStore';
import { COMPACT_FONT_SCALE, createThemedStyles, radius, spacing } from '../theme';
import { formatRecoveryCode, splitRecoveryCode } from '../utils/codes';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';

/** This phone's recovery code in groups of four, with the ways to keep it. */
export function RecoveryCodeCard() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const sharing = useSharing();
  const { recoveryCode } = useIdentity();
  const code = formatRecoveryCode(recoveryCode);
  const groups = splitRecoveryCode(recoveryCode);
  const message = t('recoveryCode.shareMessage', { code });

  const shareCode = () => sharing.shareText(message);
  const saveFile = () =>
    sharing.shareFile({
      fileName: t('recoveryCode.fileName'),
      content: message,
      mimeType: 'text/plain',
    });

  async function copyCode() {
    await Clipboard.setStringAsync(code);
    showToast({ message: t('copied') });
  }

  return (
    <Card style={styles.card}>
      <View
        accessible
        aria-label={groups.map((group) => [...group].join(' ')).join(', ')}
        style={styles.groups}
      >
        {groups.map((group, index) => (
          <View key={index} style={styles.group}>
            <AppText
              variant="figure"
              color="primary"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.symbols}
            >
              {group}
            </AppText>
          </View>
        ))}
      </View>
      <ButtonRow>
        <Button label={t('copy')} icon="copy-outline" variant="secondary" onPress={copyCode} />
        <Button label={t('share')} icon="share-outline" variant="secondary" onPress={shareCode} />
      </ButtonRow>
      <Button
        label={t('recoveryCode.saveFile')}
        icon="document-text-outline"
        variant="plain"
        onPress={saveFile}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  group: {
    minWidth: '30%',
    padding: spacing.sm,
    borderRadius: radius.control,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.primarySoft,
    backgroundColor: colors.primaryTint,
  },
  symbols: { letterSpacing: 1 },
}));
