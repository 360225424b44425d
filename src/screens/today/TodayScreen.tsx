import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SnoozeSheet } from '../../components/followUp/SnoozeSheet';
import { ActionHeading } from '../../components/layout/ActionHeading';
import { ListContent } from '../../components/layout/ListContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { TaskRow } from '../../components/tasks/TaskRow';
import { Chip } from '../../components/ui/Chip';
import { HandsPrayingIcon } from '../../components/ui/icons';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TextButton } from '../../components/ui/TextButton';
import type { PersonSummary } from '../../db/queries/people';
import { useAssigneeScope } from '../../hooks/useAssigneeScope';
import { useToday } from '../../hooks/useCurrentTime';
import { useMembership } from '../../hooks/useWorkspace';
import { formatLongDate } from '../../i18n/dates';
import { hrefs } from '../../navigation/hrefs';
import { CallButton } from './CallButton';
import { TodayEmptyState } from './TodayEmptyState';
import { useTodayItems, type TodayItem } from './useTodayItems';
import { WaitingPersonRow } from './WaitingPersonRow';

const SCOPES = ['mine', 'everyone'] as const;

export function TodayScreen() {
  const { t } = useTranslation(['today', 'common']);
  const today = useToday();
  const { isManager } = useMembership();
  const { memberId, scope, setScope } = useAssigneeScope();
  const result = useTodayItems(today, { memberId, scope });
  const [snoozeTarget, setSnoozeTarget] = useState<PersonSummary | null>(null);
  return (
    <TabScreen>
      <ListContent
        result={result}
        getItemType={item => item.type}
        renderItem={item => <TodayRow item={item} onSnooze={setSnoozeTarget} />}
        header={
          <>
            <ActionHeading title={t('common:navigation.today')} subtitle={formatLongDate(today)}>
              <Chip
                icon={HandsPrayingIcon}
                label={t('prayerList')}
                onPress={() => router.navigate(hrefs.prayers)}
              />
            </ActionHeading>
            {isManager && (
              <SegmentedControl
                label={t('scope.label')}
                options={SCOPES.map(value => ({ value, label: t(`scope.${value}`) }))}
                value={scope}
                onChange={setScope}
              />
            )}
          </>
        }
        emptyState={<TodayEmptyState />}
      />
      {snoozeTarget && <SnoozeSheet person={snoozeTarget} onClose={() => setSnoozeTarget(null)} />}
    </TabScreen>
  );
}

interface TodayRowProps {
  item: TodayItem;
  onSnooze: (person: PersonSummary) => void;
}

function TodayRow({ item, onSnooze }: TodayRowProps) {
  const { t } = useTranslation('today');
  switch (item.type) {
    case 'heading': {
      const action = item.showFewer && { label: t('showFewer'), onPress: item.showFewer };
      return <SectionHeader title={item.title} action={action} />;
    }
    case 'task': {
      const { person } = item.task;
      const callButton = person && <CallButton person={person} />;
      return <TaskRow task={item.task} person={person} trailingControl={callButton} />;
    }
    case 'person':
      return <WaitingPersonRow person={item.person} onSnooze={() => onSnooze(item.person)} />;
    case 'showMore':
      return <TextButton label={t('showMore')} onPress={item.showMore} />;
  }
}
