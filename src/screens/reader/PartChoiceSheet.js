import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { NumberGrid } from './NumberGrid';

/** Lets the user tick which of the unread `parts` to mark. `getTitle(parts)` names them. */
export function PartChoiceSheet({ unit, parts, initialParts, getTitle, onMark, onClose }) {
  const { t } = useTranslation('reader');
  const [selectedIds, setSelectedIds] = useState(() => initialParts.map(({ id }) => id));
  const selectedParts = parts.filter(({ id }) => selectedIds.includes(id));
  const areAllSelected = selectedParts.length === parts.length;

  const togglePart = (partId) =>
    setSelectedIds((ids) =>
      ids.includes(partId) ? ids.filter((id) => id !== partId) : [...ids, partId],
    );

  return (
    <Sheet
      isVisible
      title={t(`mark.question.${unit}`)}
      subtitle={t('mark.restStays')}
      onClose={onClose}
    >
      <NumberGrid
        cellRole="checkbox"
        cells={parts.map((part) => ({
          id: part.id,
          text: part.index,
          label: getTitle([part]),
          isChecked: selectedIds.includes(part.id),
        }))}
        onPress={togglePart}
      />
      <Button
        variant="plain"
        label={t(areAllSelected ? 'mark.selectNone' : 'mark.selectAll')}
        onPress={() => setSelectedIds(areAllSelected ? [] : parts.map(({ id }) => id))}
      />
      <Button
        icon="checkmark-circle-outline"
        label={
          selectedParts.length > 0
            ? t('mark.action', { parts: getTitle(selectedParts) })
            : t('mark.plainAction')
        }
        isDisabled={selectedParts.length === 0}
        onPress={() => onMark(selectedParts)}
      />
    </Sheet>
  );
}
