import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookBadge } from '../../components/BookBadge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useHiddenGroupStore } from '../../store/useHiddenGroupStore';
import { hideToast } from '../../store/useToastStore';
import { sizes } from '../../theme';

/** A button, shown while any group is hidden, that opens the list of them. */
export function HiddenGroups() {
  const { t } = useTranslation('organiser');
  const hiddenGroups = useHiddenGroupStore((state) => state.hiddenGroups);
  const unhideGroup = useHiddenGroupStore((state) => state.unhideGroup);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    // The toast that confirmed the hiding would cover the list.
    hideToast();
    setIsOpen(true);
  }

  function showGroup(groupId) {
    if (hiddenGroups.length === 1) setIsOpen(false);
    unhideGroup(groupId);
  }

  return (
    <>
      {hiddenGroups.length > 0 && (
        <Button
          label={t('hidden.count', { count: hiddenGroups.length })}
          icon="eye-off-outline"
          variant="plain"
          onPress={openSheet}
        />
      )}
      <Sheet
        isVisible={isOpen}
        title={t('hidden.title')}
        subtitle={t('hidden.explanation')}
        onClose={() => setIsOpen(false)}
      >
        {hiddenGroups.map(({ id, name, book }) => (
          <ListRow
            key={id}
            title={name}
            leading={<BookBadge book={book} size={sizes.iconTile} />}
            trailing={
              <Button
                label={t('hidden.show')}
                aria-label={t('hidden.showGroup', { name })}
                variant="secondary"
                onPress={() => showGroup(id)}
              />
            }
          />
        ))}
      </Sheet>
    </>
  );
}
