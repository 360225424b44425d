import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { PaperPlaneTiltIcon } from '../../components/ui/icons';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { ManagerOnly } from '../../navigation/ManagerOnly';
import { InviteList } from './InviteList';
import { InviteSheet } from './InviteSheet';
import { MemberList } from './MemberList';
import { TeamFrame } from './TeamFrame';
import { useIsOffline } from './useIsOffline';

const TABS = ['members', 'invites'] as const;

export function TeamScreen() {
  const { t } = useTranslation('team');
  const isOffline = useIsOffline();
  const [tab, setTab] = useState<(typeof TABS)[number]>('members');
  const [isInviting, setIsInviting] = useState(false);
  return (
    <ManagerOnly>
      <TeamFrame title={t('title')}>
        <Button
          label={t('invite.title')}
          icon={PaperPlaneTiltIcon}
          disabled={isOffline}
          onPress={() => setIsInviting(true)}
        />
        <SegmentedControl
          label={t('title')}
          options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'members' ? <MemberList /> : <InviteList />}
      </TeamFrame>
      {isInviting && (
        <InviteSheet onCreated={() => setTab('invites')} onClose={() => setIsInviting(false)} />
      )}
    </ManagerOnly>
  );
}
