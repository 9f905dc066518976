import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useReportMutation } from '../../hooks/organiser/useReportMutation';
import { showToast } from '../../store/useToastStore';

const REASONS = ['offensive', 'spam', 'harassment', 'other'];
const MAX_COMMENT_LENGTH = 500;
const EMPTY_DRAFT = { reason: undefined, comment: '' };

/** Reports the member `userId`, or else the group. Closing the sheet keeps each target's draft. */
export function ReportSheet({ groupId, userId, isVisible, onClose }) {
  const { t } = useTranslation('organiser');
  const report = useReportMutation();
  const [drafts, setDrafts] = useState({});
  const targetId = userId ?? groupId;
  const draft = drafts[targetId] ?? EMPTY_DRAFT;

  const updateDraft = (changes) =>
    setDrafts((current) => ({ ...current, [targetId]: { ...draft, ...changes } }));

  function closeSheet() {
    if (report.isError) report.reset();
    onClose();
  }

  function confirmReport() {
    updateDraft(EMPTY_DRAFT);
    onClose();
    showToast({ message: t('report.sent') });
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t(userId ? 'report.memberTitle' : 'report.groupTitle')}
      subtitle={t('report.explanation')}
      onClose={closeSheet}
    >
      <Section title={t('report.reason')}>
        <ChipGroup
          label={t('report.reason')}
          options={REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
          value={draft.reason}
          onChange={(reason) => updateDraft({ reason })}
        />
      </Section>
      <TextField
        label={t('report.comment')}
        hint={t('report.commentHint', { maxLength: MAX_COMMENT_LENGTH })}
        value={draft.comment}
        onChangeText={(comment) => updateDraft({ comment })}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
        textAlignVertical="top"
      />
      <ErrorBanner error={report.error} />
      <Button
        label={t('report.send')}
        icon="flag-outline"
        isDisabled={!draft.reason}
        isLoading={report.isPending}
        onPress={() => report.mutate({ groupId, userId, ...draft }, { onSuccess: confirmReport })}
      />
    </Sheet>
  );
}
