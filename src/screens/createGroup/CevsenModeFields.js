import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { ChoiceCard } from '../../components/ChoiceCard';
import { Section } from '../../components/Section';
import { Stepper } from '../../components/Stepper';
import { BAB_COUNT } from '../../data/cevsenStructure';
import { formatRanges } from '../../utils/indexRanges';
import { CEVSEN_MODES, MAX_EXPECTED_MEMBERS } from './groupForm';

const MODE_ICONS = { equal: 'pie-chart-outline', turn: 'sync-outline', open: 'hand-left-outline' };
const MEMBER_COUNT_OPTIONS = [5, 10, 20, 50].map((value) => ({ value, label: String(value) }));

function ExpectedMembersField({ control }) {
  const { t } = useTranslation('groups');
  const { value, onChange } = useController({ control, name: 'expectedMembers' }).field;
  const largestShare = Math.ceil(BAB_COUNT / value);
  const shareSizes = [...new Set([Math.floor(BAB_COUNT / value), largestShare])];
  return (
    <Section title={t('create.expectedMembers')}>
      <Card>
        <Stepper
          value={value}
          label={t('create.people', { count: value })}
          minimum={1}
          maximum={MAX_EXPECTED_MEMBERS}
          onChange={onChange}
        />
        <AppText color="textMuted" align="center">
          {t('create.shareSize', { count: largestShare, size: formatRanges(shareSizes) })}
        </AppText>
        <ChipGroup
          label={t('create.expectedMembers')}
          options={MEMBER_COUNT_OPTIONS}
          value={value}
          onChange={onChange}
        />
      </Card>
    </Section>
  );
}

export function CevsenModeFields({ control }) {
  const { t } = useTranslation('groups');
  const { value, onChange } = useController({ control, name: 'cevsenMode' }).field;
  return (
    <>
      <Section title={t('create.mode')}>
        {CEVSEN_MODES.map((mode) => (
          <ChoiceCard
            key={mode}
            icon={MODE_ICONS[mode]}
            title={t(`modes.${mode}.title`)}
            subtitle={t(`modes.${mode}.hint`)}
            isSelected={mode === value}
            onPress={() => onChange(mode)}
          />
        ))}
      </Section>
      {value === 'equal' && <ExpectedMembersField control={control} />}
    </>
  );
}
