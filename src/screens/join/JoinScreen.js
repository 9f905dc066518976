import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DisplayNameField } from '../../components/DisplayNameField';
import { ErrorBanner } from '../../components/ErrorBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { TipCard } from '../../components/TipCard';
import { useCodePreviewQuery } from '../../hooks/groups/useCodePreviewQuery';
import { useGroupPreviewQuery } from '../../hooks/groups/useGroupPreviewQuery';
import { parseInviteCode } from '../../utils/codes';
import { HizbPlanPicker } from '../hizb/HizbPlanPicker';
import { GroupSafetyRows } from '../safety/GroupSafetyRows';
import { CodeEntry } from './CodeEntry';
import { GroupPreviewCard, LiveSessionPreviewCard } from './PreviewCard';
import { useJoinForm } from './useJoinForm';

function PreviewFallback({ query }) {
  const { t } = useTranslation('groups');
  if (query.error?.code !== 'code_not_found')
    return <QueryFallback query={query} skeletonHeights={[260]} />;
  return (
    <Banner
      role="alert"
      tone="danger"
      icon="search-outline"
      title={t('errors.code_not_found')}
      message={t('join.notFoundHint')}
    />
  );
}

/** Previews the group or live session of a typed, scanned or linked code, or a public group. */
function JoinContent({ navigation, initialCode, groupId }) {
  const { t } = useTranslation('groups');
  const [text, setText] = useState(initialCode);
  const code = parseInviteCode(text);
  const codeQuery = useCodePreviewQuery(code);
  const groupQuery = useGroupPreviewQuery(groupId);
  const query = groupId ? groupQuery : codeQuery;
  const group = groupId ? groupQuery.data : codeQuery.data?.group;
  const liveSession = codeQuery.data?.liveSession;
  const form = useJoinForm({ group, inviteCode: code });
  const hasPreview = Boolean(query.data);

  useEffect(() => {
    if (hasPreview) Keyboard.dismiss();
  }, [hasPreview]);

  function changeText(newText) {
    form.reset();
    setText(newText);
  }

  function renderFooter() {
    if (liveSession)
      return (
        <Button
          label={t('join.listen')}
          icon="radio-outline"
          onPress={() => navigation.replace('Listen', { code })}
        />
      );
    if (group?.isMember)
      return <Button label={t('join.openGroup')} icon="arrow-forward" onPress={form.openBoard} />;
    return (
      <>
        <ErrorBanner error={form.error} />
        <Button
          label={t('join.submit')}
          icon="enter-outline"
          isDisabled={!group}
          isLoading={form.isPending}
          onPress={form.submit}
        />
      </>
    );
  }

  return (
    <Screen title={t('join.title')} footer={renderFooter()}>
      {!groupId && !hasPreview && <TipCard tipId="join" message={t('join.tip')} />}
      {!groupId && <CodeEntry text={text} hasActions={!hasPreview} onChangeText={changeText} />}
      {query.isEnabled && !hasPreview && <PreviewFallback query={query} />}
      {liveSession && <LiveSessionPreviewCard liveSession={liveSession} />}
      {group && <GroupPreviewCard group={group} />}
      {group?.isMember && (
        <Banner tone="primary" icon="checkmark-circle-outline" message={t('join.alreadyMember')} />
      )}
      {group && !group.isMember && (
        <>
          {form.isNameOffered && <DisplayNameField control={form.control} />}
          {group.book === 'hizb' && (
            <HizbPlanPicker value={form.hizbPlan} onChange={form.setHizbPlan} />
          )}
          <GroupSafetyRows groupId={group.id} />
        </>
      )}
    </Screen>
  );
}

export function JoinScreen({ navigation, route }) {
  const { code = '', groupId } = route.params ?? {};
  // A scan or a second link changes the parameters of the mounted screen.
  return (
    <JoinContent
      key={groupId ?? code}
      navigation={navigation}
      initialCode={code}
      groupId={groupId}
    />
  );
}
