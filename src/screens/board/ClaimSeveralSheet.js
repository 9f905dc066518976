import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';

const PRESET_COUNTS = [5, 10, 20, 25];

/** Claims the first `count` of `openParts`. */
export function ClaimSeveralSheet({ openParts, actions, onClose }) {
  const { t } = useTranslation('groups');
  const [requestedCount, setRequestedCount] = useState(PRESET_COUNTS[0]);
  const parts = openParts.slice(0, requestedCount);
  const options = PRESET_COUNTS.filter((value) => value <= openParts.length).map((value) => ({
    value,
    label: String(value),
  }));

  function confirmClaim() {
    onClose();
    actions.claimParts(parts);
  }

  return (
    <Sheet
      isVisible
      title={t('board.takeSeveral')}
      subtitle={t('board.takeSeveralHint')}
      onClose={onClose}
    >
      <Stepper
        value={parts.length}
        label={t('books:counts.bab', { count: parts.length })}
        minimum={1}
        maximum={openParts.length}
        onChange={setRequestedCount}
      />
      {options.length > 1 && (
        <ChipGroup
          label={t('board.takeSeveralHint')}
          options={options}
          value={parts.length}
          onChange={setRequestedCount}
        />
      )}
      <Button
        label={t('board.take', { part: actions.describe(parts).inlineTitle })}
        icon="add"
        onPress={confirmClaim}
      />
    </Sheet>
  );
}
