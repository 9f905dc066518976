import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

/** The `displayName` field of a form whose schema uses `displayNameSchema`. */
export function DisplayNameField({ control, ...inputProps }) {
  const { t } = useTranslation('account');
  const { field, fieldState } = useController({ control, name: 'displayName' });
  return (
    <TextField
      label={t('name.label')}
      placeholder={t('name.placeholder')}
      hint={t('name.hint')}
      error={fieldState.error && t(fieldState.error.message)}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
      {...inputProps}
    />
  );
}
