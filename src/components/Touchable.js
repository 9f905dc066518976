import { Pressable } from 'react-native';

import { opacity } from '../theme';

/** A Pressable with the app's pressed feedback. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: opacity.pressed }]}
      {...pressableProps}
    />
  );
}
