import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Minus and plus buttons around `label`, which describes `value`. */
export function Stepper({ value, label, minimum, maximum, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        color="primary"
        label={t('decrease')}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
        style={styles.button}
      />
      <AppText
        variant="figure"
        align="center"
        accessibilityLiveRegion="polite"
        style={styles.label}
      >
        {label}
      </AppText>
      <IconButton
        icon="add"
        color="primary"
        label={t('increase')}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  button: { backgroundColor: colors.primaryTint },
}));
