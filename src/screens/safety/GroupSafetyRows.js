import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useGroupPreviewQuery } from '../../hooks/groups/useGroupPreviewQuery';
import { useHiddenGroupStore } from '../../store/useHiddenGroupStore';
import { showToast } from '../../store/useToastStore';
import { ReportSheet } from './ReportSheet';

/** The rows below a group's preview. An outsider to a private group gets only the rules. */
export function GroupSafetyRows({ groupId }) {
  const { t } = useTranslation('organiser');
  const navigation = useNavigation();
  const { data: group } = useGroupPreviewQuery(groupId);
  const hideGroup = useHiddenGroupStore((state) => state.hideGroup);
  const unhideGroup = useHiddenGroupStore((state) => state.unhideGroup);
  const [isReporting, setIsReporting] = useState(false);

  function hideAndGoBack() {
    hideGroup(group);
    navigation.goBack();
    showToast({
      message: t('hidden.confirmation'),
      action: { label: t('undo'), onPress: () => unhideGroup(groupId) },
    });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('policies.rules')}
          subtitle={t('policies.rulesHint')}
          icon="people-outline"
          hasChevron
          onPress={() => navigation.navigate('GroupRules')}
        />
        {group?.isPublic && (
          <ListRow title={t('hidden.hide')} icon="eye-off-outline" onPress={hideAndGoBack} />
        )}
        {group && (
          <ListRow
            title={t('report.groupTitle')}
            icon="flag-outline"
            tone="danger"
            onPress={() => setIsReporting(true)}
          />
        )}
      </RowGroup>
      <ReportSheet
        groupId={groupId}
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
