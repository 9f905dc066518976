import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { HIZB_PLAN_LENGTHS } from '../../utils/planSegments';
import { StartDateField } from '../plan/StartDateField';
import { HizbLengthChoices } from './HizbLengthChoices';

/** The member's own plan when creating or joining. `value` is `{ hizbPlanDays, hizbStartDate }`. */
export function HizbPlanPicker({ value, onChange }) {
  const { t } = useTranslation('plans');
  return (
    <Section title={t('hizb.myPlan')} note={t('hizb.pickerNote')}>
      <HizbLengthChoices
        lengths={HIZB_PLAN_LENGTHS}
        value={value.hizbPlanDays}
        onChange={(hizbPlanDays) => onChange({ ...value, hizbPlanDays })}
      />
      <StartDateField
        value={value.hizbStartDate}
        onChange={(hizbStartDate) => onChange({ ...value, hizbStartDate })}
      />
    </Section>
  );
}
