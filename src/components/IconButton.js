import { StyleSheet } from 'react-native';

import { opacity, radius, sizes } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={label}
      style={[styles.button, isDisabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} size={sizes.icon + 2} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: opacity.disabled },
});
