import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListContent } from '../../../components/layout/ListContent';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { timelineQuery } from '../../../db/queries/timeline';
import type { Person } from '../../../db/tables';
import { usePagedQuery } from '../../../hooks/useLocalQuery';
import { ENTRY_ICONS } from '../entryIcons';
import type { OpenFormProps } from '../forms/PersonFormSheet';
import { RetractDialog, type RetractableEntry } from './RetractDialog';
import { TimelineRow } from './TimelineRow';

interface TimelineProps extends OpenFormProps {
  person: Person;
  /** Scrolls with the timeline. */
  header: ReactNode;
}

export function Timeline({ person, header, onOpenForm }: TimelineProps) {
  const { t } = useTranslation('person');
  const timeline = usePagedQuery(timelineQuery, { personId: person.id });
  // Rows are recycled, so none of them can hold this.
  const [entryToRetract, setEntryToRetract] = useState<RetractableEntry | null>(null);
  return (
    <>
      <ListContent
        result={timeline}
        getItemType={entry => entry.table}
        header={
          <>
            {header}
            <SectionHeader title={t('timeline')} />
          </>
        }
        emptyState={
          <EmptyState icon={ENTRY_ICONS.note} title={t('emptyTitle')} message={t('emptyMessage')} />
        }
        renderItem={entry => (
          <TimelineRow
            entry={entry}
            onRetract={setEntryToRetract}
            onAddOutcome={interaction =>
              onOpenForm({ name: 'outcome', attempt: { interaction, person } })
            }
          />
        )}
      />
      {entryToRetract && (
        <RetractDialog entry={entryToRetract} onClose={() => setEntryToRetract(null)} />
      )}
    </>
  );
}
