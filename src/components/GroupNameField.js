import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

/** The `name` field of a form whose schema uses `groupNameSchema`. */
export function GroupNameField({ control, ...inputProps }) {
  const { t } = useTranslation('groups');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'name' });
  return (
    <TextField
      ref={ref}
      label={t('name.label')}
      placeholder={t('create.namePlaceholder')}
      error={fieldState.error && t(fieldState.error.message)}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      autoCapitalize="sentences"
      returnKeyType="done"
      {...inputProps}
    />
  );
}
