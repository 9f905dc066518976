import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';

const PAGE_SIZE = 20;

/** Renders `initialCount` of `items` and a button for more, so a long list stays cheap. */
export function ExpandableRows({ items, initialCount, renderItem }) {
  const { t } = useTranslation('plans');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return (
    <RowGroup>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('showMore', { hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
