import { format, isValid, parse } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import { TextField } from '../../src/components/TextField';

/** Stands in for the native pickers: a text field, labelled `title`, in the date-fns `pattern`. */
function TextPicker({ pattern, title, value, onChange, onClose, minimumDate, maximumDate }) {
  const { t } = useTranslation();
  const [text, setText] = useState(format(value, pattern));
  const date = parse(text, pattern, value);
  const isAllowed = isValid(date) && !(date < minimumDate) && !(date > maximumDate);

  function confirmValue() {
    onClose();
    onChange(date);
  }

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <TextField
        label={title}
        isLabelHidden
        hint={pattern}
        value={text}
        onChangeText={setText}
        testID="picker-input"
      />
      <Button label={t('done')} isDisabled={!isAllowed} onPress={confirmValue} />
    </Sheet>
  );
}

export function DatePicker({ isVisible, ...pickerProps }) {
  return isVisible ? <TextPicker pattern="yyyy-MM-dd" {...pickerProps} /> : null;
}

export function TimePicker({ isVisible, ...pickerProps }) {
  return isVisible ? <TextPicker pattern="HH:mm" {...pickerProps} /> : null;
}
