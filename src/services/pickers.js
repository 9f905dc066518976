import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useTheme } from '../theme';

function IosPicker({ title, value, onChange, onClose, mode, ...limits }) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [draftValue, setDraftValue] = useState(value);

  function confirmValue() {
    onClose();
    onChange(draftValue);
  }

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <DateTimePicker
        {...limits}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draftValue}
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_, date) => setDraftValue(date)}
        style={styles.picker}
      />
      <Button label={t('done')} onPress={confirmValue} />
    </Sheet>
  );
}

function AndroidPicker({ value, onChange, onClose, mode, minimumDate, maximumDate }) {
  // The library reopens the dialog whenever a prop changes identity, so the props are fixed on mount.
  const [pickerProps] = useState(() => ({
    mode,
    value,
    minimumDate,
    maximumDate,
    onDismiss: onClose,
    onValueChange: (_, date) => {
      onClose();
      onChange(date);
    },
  }));
  return <DateTimePicker {...pickerProps} />;
}

const PlatformPicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

/** Props: `isVisible`, `title`, `value` (a Date), `onChange(date)`, `onClose`, `minimumDate`, `maximumDate`. */
export function DatePicker({ isVisible, ...pickerProps }) {
  return isVisible ? <PlatformPicker mode="date" {...pickerProps} /> : null;
}

/** Takes the props of DatePicker, and only the time of day of `value` changes. */
export function TimePicker({ isVisible, ...pickerProps }) {
  return isVisible ? <PlatformPicker mode="time" {...pickerProps} /> : null;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
