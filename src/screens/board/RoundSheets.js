import { useTranslation } from 'react-i18next';

import { MutationConfirmSheet } from '../../components/MutationConfirmSheet';
import { useRedistributeRoundMutation } from '../../hooks/groups/useRedistributeRoundMutation';
import { useStartRoundMutation } from '../../hooks/groups/useStartRoundMutation';

export function NewRoundSheet({ round, onClose }) {
  const { t } = useTranslation('groups');
  const mutation = useStartRoundMutation();
  return (
    <MutationConfirmSheet
      title={t('complete.newRound')}
      message={t('complete.newRoundMessage')}
      confirmLabel={t('complete.newRoundConfirm', { number: round.number + 1 })}
      mutation={mutation}
      variables={{ groupId: round.groupId, currentRoundId: round.id }}
      onClose={onClose}
    />
  );
}

export function RedistributeSheet({ round, onClose }) {
  const { t } = useTranslation('groups');
  const mutation = useRedistributeRoundMutation();
  return (
    <MutationConfirmSheet
      title={t('distribute.title')}
      message={t('distribute.message')}
      confirmLabel={t('distribute.confirm')}
      mutation={mutation}
      variables={{ roundId: round.id }}
      onClose={onClose}
    />
  );
}
