import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { unsentActionsQuery, type UnsentAction } from '../../db/queries/unsentActions';
import { useToday } from '../../hooks/useCurrentTime';
import { usePagedQuery } from '../../hooks/useLocalQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { reportSave } from '../feedback';
import { ListContent } from '../layout/ListContent';
import { UploadList } from '../media/UploadList';
import { Dialog } from '../ui/Dialog';
import { ClockIcon } from '../ui/icons';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { describeAction } from './describeAction';
import { RejectedActionCard } from './RejectedActionCard';

type Item = UnsentAction | { id: UnsentAction['status']; status: 'header'; actionCount: number };

/** A screen's content: `header`, then the files and the changes that the server does not have. */
export function UnsentChangeList({ header }: { header: ReactNode }) {
  const { t } = useTranslation(['sync', 'common']);
  const { sync } = useWorkspace();
  const today = useToday();
  const actions = usePagedQuery(unsentActionsQuery, {});
  const items = useMemo(() => actions.items && addSectionHeaders(actions.items), [actions.items]);
  const [discardedActionId, setDiscardedActionId] = useState<string | null>(null);
  const retryAllAction = { label: t('retryAll'), onPress: () => reportSave(sync.retryActions()) };

  function renderItem(item: Item) {
    if (item.status === 'header') {
      const canRetryAll = item.id === 'rejected' && item.actionCount > 1;
      return (
        <SectionHeader
          title={t(`sections.${item.id}`)}
          action={canRetryAll ? retryAllAction : undefined}
        />
      );
    }
    if (item.status === 'rejected') {
      return (
        <RejectedActionCard
          action={item}
          today={today}
          onDiscard={() => setDiscardedActionId(item.id)}
        />
      );
    }
    const { subject, summary } = describeAction(item, today);
    return <Row icon={ClockIcon} title={subject} subtitle={summary} />;
  }

  return (
    <>
      <ListContent
        result={{ ...actions, items }}
        header={
          <>
            {header}
            <UploadList />
          </>
        }
        emptyState={<></>}
        getItemType={item => item.status}
        renderItem={renderItem}
      />
      {discardedActionId !== null && (
        <Dialog
          title={t('discardTitle')}
          message={t('discardMessage')}
          confirmLabel={t('common:actions.discard')}
          destructive
          onConfirm={() => reportSave(sync.discardAction(discardedActionId))}
          onClose={() => setDiscardedActionId(null)}
        />
      )}
    </>
  );
}

function addSectionHeaders(actions: UnsentAction[]): Item[] {
  return (['rejected', 'pending'] as const).flatMap((status): Item[] => {
    const section = actions.filter(action => action.status === status);
    return section.length > 0
      ? [{ id: status, status: 'header', actionCount: section.length }, ...section]
      : [];
  });
}
