import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DisplayNameField } from '../../components/DisplayNameField';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Sheet } from '../../components/Sheet';
import { useDisplayNameForm } from '../../hooks/account/useDisplayNameForm';
import { useSetDisplayNameMutation } from '../../hooks/account/useSetDisplayNameMutation';

/** Stays mounted while hidden, so that a name typed before an accidental close is kept. */
export function DisplayNameSheet({ isVisible, onClose }) {
  const { t } = useTranslation('account');
  const { control, handleSubmit } = useDisplayNameForm();
  const mutation = useSetDisplayNameMutation();
  const saveName = handleSubmit(({ displayName }) =>
    mutation.mutate(displayName, { onSuccess: onClose }),
  );
  return (
    <Sheet isVisible={isVisible} title={t('name.change')} onClose={onClose}>
      <DisplayNameField control={control} onSubmitEditing={saveName} />
      <ErrorBanner error={mutation.error} />
      <Button label={t('save')} isLoading={mutation.isPending} onPress={saveName} />
    </Sheet>
  );
}
