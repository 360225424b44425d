import { useState } from 'react';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import type { ImportOutcome } from '../../domain/contactImport';
import { usePermission } from '../../hooks/usePermission';
import { ContactPicker } from './ContactPicker';
import { ImportSummary } from './ImportSummary';
import { PermissionRequest } from './PermissionRequest';

export function ImportContactsScreen() {
  const permission = usePermission('contacts');
  const [outcomes, setOutcomes] = useState<ImportOutcome[] | null>(null);
  if (outcomes) return <ImportSummary initialOutcomes={outcomes} />;
  if (permission.status === undefined) return <LoadingScreen queries={[]} />;
  if (permission.status !== 'granted') return <PermissionRequest permission={permission} />;
  return <ContactPicker onImported={setOutcomes} />;
}
