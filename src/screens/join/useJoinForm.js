import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDisplayNameForm } from '../../hooks/account/useDisplayNameForm';
import { useSetDisplayNameMutation } from '../../hooks/account/useSetDisplayNameMutation';
import { useJoinGroupMutation } from '../../hooks/groups/useJoinGroupMutation';
import { useIdentity } from '../../hooks/useIdentity';
import { useToday } from '../../hooks/useToday';

/** The choices made while joining `group`, by `inviteCode` or else by its id. */
export function useJoinForm({ group, inviteCode }) {
  const navigation = useNavigation();
  const { displayName: storedName } = useIdentity();
  const [isNameOffered] = useState(storedName === '');
  const today = useToday();
  const [hizbPlan, setHizbPlan] = useState({ hizbPlanDays: 32, hizbStartDate: today });
  const { control, handleSubmit } = useDisplayNameForm();
  const { mutate: setDisplayName } = useSetDisplayNameMutation();
  const { mutate: joinGroup, isPending, error, reset } = useJoinGroupMutation();

  /** Screens below Join and Discover stay, because one of them may refuse to be removed. */
  function openBoard() {
    const routes = [
      ...navigation.getState().routes.filter(({ name }) => !['Join', 'Discover'].includes(name)),
      { name: 'Board', params: { groupId: group.id } },
    ];
    navigation.reset({ index: routes.length - 1, routes });
  }

  const submit = handleSubmit(({ displayName }) => {
    if (displayName !== storedName) setDisplayName(displayName);
    const target = inviteCode ? { inviteCode } : { groupId: group.id };
    joinGroup({ ...target, ...(group.book === 'hizb' && hizbPlan) }, { onSuccess: openBoard });
  });

  return {
    control,
    isNameOffered,
    hizbPlan,
    setHizbPlan,
    submit,
    openBoard,
    isPending,
    error,
    reset,
  };
}
