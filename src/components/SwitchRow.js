import { Switch } from 'react-native';

import { useTheme } from '../theme';
import { ListRow } from './ListRow';

export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          accessibilityLabel={rowProps.title}
          trackColor={{ false: colors.textMuted, true: colors.primary }}
          ios_backgroundColor={colors.textMuted}
          thumbColor={colors.onFeature}
          activeThumbColor={colors.onFeature}
        />
      }
    />
  );
}
