import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { StarBadge } from '../../components/StarBadge';
import { describePartState } from './describePartState';

function OwnerRow({ part, isOwn, ownerName }) {
  const { t, i18n } = useTranslation('groups');
  const state = describePartState(t, part, { isOwn, ownerName });
  const notes = [part.viaPrint && t('part.viaPrint'), part.isPending && t('part.pending')];
  return (
    <ListRow
      leading={ownerName && <Avatar name={ownerName} isOwn={isOwn} />}
      title={state[0].toLocaleUpperCase(i18n.language) + state.slice(1)}
      subtitle={notes.filter(Boolean).join(' · ')}
    />
  );
}

function ReopenConfirmation({ partTitle, ownerName, onConfirm, onCancel }) {
  const { t } = useTranslation('groups');
  return (
    <>
      <AppText color="textMuted">
        {t('part.reopenMessage', { part: partTitle, name: ownerName })}
      </AppText>
      <Button label={t('part.reopen')} variant="danger" onPress={onConfirm} />
      <Button label={t('cancel')} variant="plain" onPress={onCancel} />
    </>
  );
}

/** The actions for a claimed or read part, which depend on whose it is. */
export function PartSheet({ part, isOwn, isAdmin, ownerName, actions, onClose }) {
  const { t } = useTranslation('groups');
  const [isConfirmingReopen, setIsConfirmingReopen] = useState(false);
  const { title, inlineTitle, detail } = actions.describe([part]);
  const isClaimed = part.state === 'claimed';

  const closeAndRun =
    (action, ...extraArguments) =>
    () => {
      onClose();
      action([part], ...extraArguments);
    };

  function renderContent() {
    if (isClaimed && isOwn) {
      return (
        <>
          <Button
            label={t('part.read')}
            icon="book-outline"
            onPress={closeAndRun(actions.openReader)}
          />
          <View>
            <ListRow
              icon="checkmark-done-outline"
              title={t('part.markPrint')}
              subtitle={t('part.markPrintHint')}
              onPress={closeAndRun(actions.markReadFromPrint)}
            />
            <ListRow
              icon="arrow-undo-outline"
              title={t('part.release')}
              subtitle={t('part.releaseHint')}
              onPress={closeAndRun(actions.releaseParts)}
            />
          </View>
        </>
      );
    }
    if (isClaimed && isConfirmingReopen) {
      return (
        <ReopenConfirmation
          partTitle={inlineTitle}
          ownerName={ownerName}
          onConfirm={closeAndRun(actions.releaseParts)}
          onCancel={onClose}
        />
      );
    }
    return (
      <View>
        <OwnerRow part={part} isOwn={isOwn} ownerName={ownerName} />
        <ListRow
          icon="book-outline"
          title={t('part.openText')}
          onPress={closeAndRun(actions.openReader, { type: 'lookup' })}
        />
        {isOwn && (
          <ListRow
            icon="arrow-undo-outline"
            title={t('part.undo')}
            subtitle={t('part.undoHint')}
            onPress={closeAndRun(actions.undoMarks)}
          />
        )}
        {isClaimed && isAdmin && (
          <ListRow
            icon="lock-open-outline"
            title={t('part.reopen')}
            subtitle={t('part.reopenHint')}
            onPress={() => setIsConfirmingReopen(true)}
          />
        )}
      </View>
    );
  }

  return (
    <Sheet
      isVisible
      title={title}
      subtitle={detail.replace(' · ', '\n')}
      leading={<StarBadge label={part.index} />}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}
