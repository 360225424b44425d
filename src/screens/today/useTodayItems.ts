import { useTranslation } from 'react-i18next';
import type { ScopeParams } from '../../db/queries/assigneeScope';
import type { PersonSummary } from '../../db/queries/people';
import { tasksQuery, type TaskWithPerson } from '../../db/queries/tasks';
import { needsActionQuery, uncontactedPeopleQuery } from '../../db/queries/today';
import { countCalendarDays, getDayStart } from '../../domain/calendarDays';
import { usePagedQuery, type PagedResult } from '../../hooks/useLocalQuery';
import { buildSection, useCollapsedSection, type Section } from './sections';

export type WaitingPerson = PersonSummary & { reason: string; wasContactedToday?: boolean };

type RowContent =
  { type: 'task'; task: TaskWithPerson } | { type: 'person'; person: WaitingPerson };

export type TodayItem = { id: string } & (
  | RowContent
  | { type: 'heading'; title: string; showFewer?: () => void }
  | { type: 'showMore'; showMore: () => void }
);

const COLLAPSED_TASK_COUNT = 6;
const COLLAPSED_PERSON_COUNT = 3;

/** Returns Today's three sections as one list. Only the last one grows as the member scrolls. */
export function useTodayItems(today: string, scope: ScopeParams): PagedResult<TodayItem> {
  const { t } = useTranslation(['today', 'common']);
  const dueBefore = getDayStart(today, 1);
  const overdueBefore = getDayStart(today);
  const tasks = usePagedQuery(tasksQuery, { ...scope, done: false, dueBefore, overdueBefore });
  const uncontacted = usePagedQuery(uncontactedPeopleQuery, { ...scope, today });
  const needingAction = usePagedQuery(needsActionQuery, { ...scope, today });
  const dueTodayCount =
    tasks.items?.filter(({ dueAt }) => dueAt !== null && dueAt >= overdueBefore).length ?? 0;
  const taskSection = useCollapsedSection(tasks, Math.max(COLLAPSED_TASK_COUNT, dueTodayCount));
  const uncontactedSection = useCollapsedSection(uncontacted, COLLAPSED_PERSON_COUNT);

  const items = [
    ...listItems(t('sections.tasks'), taskSection, task => ({ type: 'task', task })),
    ...listItems(t('sections.uncontacted'), uncontactedSection, person => {
      const reason = t('added', { count: countCalendarDays(person.createdAt, today) });
      return { type: 'person', person: { ...person, reason } };
    }),
    ...listItems(t('common:needsAction'), buildSection(needingAction), person => {
      const count = countCalendarDays(person.enteredStepAt, today);
      const reason = t('common:daysInStep', { count, step: person.stepName });
      return { type: 'person', person: { ...person, reason } };
    }),
  ];

  const results = [tasks, uncontacted, needingAction];
  return {
    ...needingAction,
    items: results.every(result => result.items) ? items : undefined,
    isError: results.some(result => result.isError),
    refetch: () => results.map(result => result.refetch()),
  };
}

function listItems<Item extends { id: string }>(
  title: string,
  { items, countText, showMore, showFewer }: Section<Item>,
  buildContent: (item: Item) => RowContent,
): TodayItem[] {
  if (items.length === 0) return [];
  return [
    { id: title, type: 'heading', title: `${title} · ${countText}`, showFewer },
    // The queries refresh in turn, so a person can be in two sections for a moment.
    ...items.map(item => ({ ...buildContent(item), id: `${title} ${item.id}` })),
    ...(showMore ? [{ id: `${title} showMore`, type: 'showMore' as const, showMore }] : []),
  ];
}
