import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { TextField } from '../../components/TextField';
import { useCounterActions } from '../../hooks/reading/useCounterActions';
import { useCounters } from '../../hooks/reading/useCounters';
import { showErrorToast } from '../../i18n/showErrorToast';
import { MAX_COUNTER_COUNT, MAX_COUNTER_TARGET, parseCounterTarget } from '../../utils/counters';

const COMMON_TARGETS = [3, 7, 11, 19, 33, 100];

/** Adds, changes or removes the counter of `row`. */
export function CounterForm({ row, onDone }) {
  const { t } = useTranslation('reader');
  const counters = useCounters();
  const { setCounterTarget, removeCounter } = useCounterActions();
  const counter = counters.get(row.key);
  const [targetText, setTargetText] = useState(
    String(counter?.target ?? row.repeat ?? COMMON_TARGETS[0]),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const target = parseCounterTarget(targetText);

  function saveCounter() {
    setIsSubmitted(true);
    if (target !== null) setCounterTarget(row.key, target).then(onDone, showErrorToast);
  }

  if (!counter && counters.size >= MAX_COUNTER_COUNT) {
    return <Banner message={t('errors.too_many_counters')} />;
  }
  return (
    <>
      <TextField
        label={t('counter.target')}
        value={targetText}
        onChangeText={setTargetText}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={saveCounter}
        error={
          isSubmitted && target === null
            ? t('counter.invalidTarget', { maximum: MAX_COUNTER_TARGET })
            : undefined
        }
      />
      <ChipGroup
        label={t('counter.commonTargets')}
        options={COMMON_TARGETS.map((value) => ({ value, label: String(value) }))}
        value={target}
        onChange={(value) => setTargetText(String(value))}
      />
      <Button label={t(counter ? 'save' : 'counter.add')} onPress={saveCounter} />
      {counter && (
        <Button
          variant="danger"
          label={t('counter.remove')}
          onPress={() => removeCounter(row.key).then(onDone, showErrorToast)}
        />
      )}
    </>
  );
}
