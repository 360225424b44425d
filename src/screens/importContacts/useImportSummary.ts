import { useMemo, useState } from 'react';
import { reportSave } from '../../components/feedback';
import { importSkippedContact } from '../../db/repositories/contactImport';
import type { ImportOutcome } from '../../domain/contactImport';
import { useWorkspace } from '../../hooks/useWorkspace';

export type OverridableSkip = Extract<ImportOutcome, { values: unknown }>;

type Section = 'skipped' | 'created';
type SummaryItem = { id: Section } | { id: string; outcome: ImportOutcome };

export function useImportSummary(initialOutcomes: ImportOutcome[]) {
  const workspace = useWorkspace();
  const [outcomes, setOutcomes] = useState(initialOutcomes);
  const [openSkip, setOpenSkip] = useState<OverridableSkip | null>(null);

  const summary = useMemo(() => {
    const created = outcomes.filter(outcome => outcome.status === 'created');
    const skipped = outcomes.filter(outcome => outcome.status !== 'created');
    return {
      createdCount: created.length,
      skippedCount: skipped.length,
      items: [...buildSection('skipped', skipped), ...buildSection('created', created)],
    };
  }, [outcomes]);

  return {
    ...summary,
    openSkip,
    setOpenSkip,
    overrideSkip: ({ entry, values }: OverridableSkip) => {
      setOpenSkip(null);
      reportSave(importSkippedContact(workspace, values), personId =>
        setOutcomes(current =>
          current.map(outcome =>
            outcome.entry === entry ? { entry, status: 'created', personId } : outcome,
          ),
        ),
      );
    },
  };
}

function buildSection(section: Section, outcomes: ImportOutcome[]): SummaryItem[] {
  if (outcomes.length === 0) return [];
  return [{ id: section }, ...outcomes.map(outcome => ({ id: outcome.entry.id, outcome }))];
}
