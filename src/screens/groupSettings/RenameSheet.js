import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { GroupNameField } from '../../components/GroupNameField';
import { Sheet } from '../../components/Sheet';
import { useUpdateGroupMutation } from '../../hooks/groups/useUpdateGroupMutation';
import { groupNameSchema } from '../../utils/names';

const resolver = zodResolver(z.object({ name: groupNameSchema }));

export function RenameSheet({ group, onClose }) {
  const { t } = useTranslation('groups');
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: group.name } });
  const { mutate, isPending, error } = useUpdateGroupMutation();
  const submit = handleSubmit(({ name }) =>
    mutate({ groupId: group.id, name }, { onSuccess: onClose }),
  );
  return (
    <Sheet isVisible title={t('settings.rename')} onClose={onClose}>
      <GroupNameField control={control} onSubmitEditing={submit} />
      <ErrorBanner error={error} />
      <Button label={t('save')} isLoading={isPending} onPress={submit} />
    </Sheet>
  );
}
