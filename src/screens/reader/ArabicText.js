import { Text } from 'react-native';

import { useTheme } from '../../theme';
import { useArabicStyle } from '../../theme/readerTypography';

// Android aligns the last line of justified text by `direction`, and iOS by `writingDirection`.
const RIGHT_TO_LEFT = { direction: 'rtl', writingDirection: 'rtl' };

export function ArabicText({
  script,
  size,
  color = 'text',
  align = 'center',
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const arabicStyle = useArabicStyle(script, size);
  return (
    <Text
      allowFontScaling={false}
      accessibilityLanguage="ar"
      style={[arabicStyle, RIGHT_TO_LEFT, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
