import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BookBadge } from '../../components/BookBadge';
import { Button } from '../../components/Button';
import { ChoiceCard } from '../../components/ChoiceCard';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorBanner } from '../../components/ErrorBanner';
import { GroupNameField } from '../../components/GroupNameField';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TipCard } from '../../components/TipCard';
import { VisibilityRow } from '../../components/VisibilityRow';
import { useCreateGroupMutation } from '../../hooks/groups/useCreateGroupMutation';
import { useToday } from '../../hooks/useToday';
import { getBookName } from '../../i18n/describeReading';
import { BOOKS } from '../../utils/books';
import { HizbPlanPicker } from '../hizb/HizbPlanPicker';
import { CevsenModeFields } from './CevsenModeFields';
import { getDefaultFormValues, groupFormSchema } from './groupForm';

const resolver = zodResolver(groupFormSchema);

export function CreateGroupScreen({ navigation }) {
  const { t } = useTranslation('groups');
  const today = useToday();
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: getDefaultFormValues(today),
  });
  const book = useController({ control, name: 'book' }).field;
  const hizbPlan = useController({ control, name: 'hizbPlan' }).field;
  const isPublic = useController({ control, name: 'isPublic' }).field;
  const { mutate: createGroup, data: createdGroup, error, isPending } = useCreateGroupMutation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(Boolean(formState.dirtyFields.name) && !createdGroup, ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (createdGroup) navigation.replace('Board', { groupId: createdGroup.id });
  }, [createdGroup, navigation]);

  return (
    <Screen
      title={t('create.title')}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('create.title')}
            icon="people-outline"
            isLoading={isPending}
            onPress={handleSubmit((body) => createGroup(body))}
          />
        </>
      }
    >
      <TipCard tipId="createGroup" message={t('create.tip')} />
      <GroupNameField control={control} />
      <Section title={t('create.book')}>
        {BOOKS.map((option) => (
          <ChoiceCard
            key={option}
            leading={<BookBadge book={option} />}
            title={getBookName(t, option)}
            subtitle={t(`create.bookHints.${option}`)}
            isSelected={option === book.value}
            onPress={() => book.onChange(option)}
          />
        ))}
      </Section>
      {book.value === 'cevsen' && <CevsenModeFields control={control} />}
      {book.value === 'hizb' && (
        <HizbPlanPicker value={hizbPlan.value} onChange={hizbPlan.onChange} />
      )}
      <Section title={t('create.visibility')}>
        <RowGroup>
          <VisibilityRow isPublic={isPublic.value} onChange={isPublic.onChange} />
        </RowGroup>
        {isPublic.value && (
          <Button
            label={t('join.rules')}
            variant="plain"
            onPress={() => navigation.navigate('GroupRules')}
          />
        )}
      </Section>
      <ConfirmSheet
        isVisible={blockedAction !== null}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
