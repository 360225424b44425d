import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionHeading } from '../../components/layout/ActionHeading';
import { ListContent } from '../../components/layout/ListContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { SyncedEmptyState } from '../../components/sync/SyncedEmptyState';
import { NotificationsOffBanner } from '../../components/tasks/NotificationsOffBanner';
import { TaskRow } from '../../components/tasks/TaskRow';
import { useReminderPermission } from '../../components/tasks/useReminderPermission';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { Flex } from '../../components/ui/Flex';
import { ListChecksIcon, PlusIcon, UsersThreeIcon } from '../../components/ui/icons';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useMembership } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { useTaskList, type TaskTab } from './useTaskList';

const openNewTask = () => router.navigate(hrefs.newTask());

export function TasksScreen() {
  const { t } = useTranslation(['tasks', 'common']);
  const { isManager } = useMembership();
  const { tasks, hasReminders, tab, setTab, scope, setScope } = useTaskList();
  const permission = useReminderPermission();
  const isTeamShown = scope === 'everyone';
  return (
    <TabScreen>
      <ListContent
        result={tasks}
        renderItem={task => <TaskRow task={task} person={task.person} />}
        header={
          <>
            <ActionHeading title={t('common:navigation.tasks')}>
              <Chip selected icon={PlusIcon} label={t('new')} onPress={openNewTask} />
            </ActionHeading>
            <SegmentedControl<TaskTab>
              label={t('tabs.label')}
              options={[
                { value: 'open', label: t(isTeamShown ? 'tabs.open' : 'tabs.mine') },
                { value: 'overdue', label: t('tabs.overdue') },
                { value: 'done', label: t('tabs.done') },
              ]}
              value={tab}
              onChange={setTab}
            />
            {isManager && (
              <Flex row>
                <Chip
                  role="checkbox"
                  icon={UsersThreeIcon}
                  label={t('showTeam')}
                  selected={isTeamShown}
                  onPress={() => setScope(isTeamShown ? 'mine' : 'everyone')}
                />
              </Flex>
            )}
            {hasReminders && permission.isMissing && (
              <NotificationsOffBanner permission={permission} />
            )}
          </>
        }
        emptyState={
          <SyncedEmptyState
            icon={ListChecksIcon}
            title={t(`empty.${tab}.title`)}
            message={t(`empty.${tab}.message`)}
          >
            <Button label={t('add')} icon={PlusIcon} onPress={openNewTask} />
          </SyncedEmptyState>
        }
      />
    </TabScreen>
  );
}
