import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MutationConfirmSheet } from '../../components/MutationConfirmSheet';
import { useLeaveGroupMutation } from '../../hooks/groups/useLeaveGroupMutation';
import { useRemoveMemberMutation } from '../../hooks/groups/useRemoveMemberMutation';
import { useReplaceInviteCodeMutation } from '../../hooks/groups/useReplaceInviteCodeMutation';
import { useUpdateGroupMutation } from '../../hooks/groups/useUpdateGroupMutation';
import { useIdentity } from '../../hooks/useIdentity';
import { getMemberName } from '../../i18n/getMemberName';

export function ReplaceCodeSheet({ group, onClose }) {
  const { t } = useTranslation('groups');
  const mutation = useReplaceInviteCodeMutation();
  return (
    <MutationConfirmSheet
      title={t('settings.replaceCode')}
      message={t('settings.replaceCodeMessage')}
      confirmLabel={t('settings.replaceCodeConfirm')}
      isDestructive
      mutation={mutation}
      variables={{ groupId: group.id }}
      onClose={onClose}
    />
  );
}

export function TransferAdminSheet({ group, member, onClose }) {
  const { t } = useTranslation('groups');
  const mutation = useUpdateGroupMutation();
  return (
    <MutationConfirmSheet
      title={t('settings.makeAdmin')}
      message={t('settings.makeAdminMessage', { name: getMemberName(t, member) })}
      confirmLabel={t('settings.makeAdmin')}
      mutation={mutation}
      variables={{ groupId: group.id, adminId: member.userId }}
      onClose={onClose}
    />
  );
}

export function RemoveMemberSheet({ group, member, onClose }) {
  const { t } = useTranslation('groups');
  const mutation = useRemoveMemberMutation();
  return (
    <MutationConfirmSheet
      title={t('settings.remove')}
      message={t('settings.removeMessage', { name: getMemberName(t, member) })}
      confirmLabel={t('settings.remove')}
      isDestructive
      mutation={mutation}
      variables={{ groupId: group.id, userId: member.userId }}
      onClose={onClose}
    />
  );
}

function describeLeaving(t, { group, members }, userId) {
  const successor = members.find((member) => member.userId !== userId);
  if (!successor) return t('settings.leaveLastMessage');
  if (group.adminId !== userId) return t('settings.leaveMessage');
  return t('settings.leaveAdminMessage', { name: getMemberName(t, successor) });
}

export function LeaveSheet({ group, members, onClose }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { userId } = useIdentity();
  const mutation = useLeaveGroupMutation({ onLeft: () => navigation.popToTop() });
  return (
    <MutationConfirmSheet
      title={t('settings.leave')}
      message={describeLeaving(t, { group, members }, userId)}
      confirmLabel={t('settings.leave')}
      isDestructive
      mutation={mutation}
      variables={{ groupId: group.id }}
      onClose={onClose}
    />
  );
}
