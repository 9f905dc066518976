import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useChangeHizbPlanMutation } from '../../hooks/plans/planMutations';
import { useToday } from '../../hooks/useToday';
import { showToast } from '../../store/useToastStore';
import { HIZB_PLAN_LENGTHS } from '../../utils/planSegments';
import { HizbLengthChoices } from './HizbLengthChoices';

/** Visible while mounted. */
export function ChangePlanSheet({ progress, onClose }) {
  const { t } = useTranslation('plans');
  const today = useToday();
  const changePlan = useChangeHizbPlanMutation();
  const [lengths] = useState(() => HIZB_PLAN_LENGTHS.filter((days) => days !== progress.planDays));
  const [planDays, setPlanDays] = useState(lengths[0]);

  function confirmChange() {
    changePlan.mutate(
      { progress, plan: { planDays, startDate: today } },
      {
        onSuccess() {
          onClose();
          showToast({ message: t('hizb.changed', { days: planDays }) });
        },
      },
    );
  }

  return (
    <ConfirmSheet
      isVisible
      title={t('hizb.change')}
      message={t('hizb.changeMessage')}
      confirmLabel={t('hizb.changeConfirm', { days: planDays })}
      isLoading={changePlan.isPending}
      error={changePlan.error}
      onConfirm={confirmChange}
      onClose={onClose}
    >
      <HizbLengthChoices lengths={lengths} value={planDays} onChange={setPlanDays} />
    </ConfirmSheet>
  );
}
