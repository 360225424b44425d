import { useTranslation } from 'react-i18next';
import { logContactAttempt, saveFailedAttempt } from '../../db/repositories/interactions';
import type { Person } from '../../db/tables';
import { buildContactUrl, type ContactChannel } from '../../domain/contactChannels';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showSnackbar } from '../../stores/snackbarStore';
import { reportSave } from '../feedback';

type Recipient = Pick<Person, 'id' | 'phone'>;

interface ContactActions {
  callPerson: (person: Recipient) => void;
  messagePerson: (person: Recipient, channel: 'sms' | 'whatsApp') => void;
}

/**
 * Each action logs its interaction before it opens the other app, because the system can end this
 * one during a call. `OutcomePrompt` then asks how it went.
 */
export function useContactActions(): ContactActions {
  const { t } = useTranslation('followUp');
  const workspace = useWorkspace();

  async function contactPerson({ id, phone }: Recipient, channel: ContactChannel) {
    if (phone === null) return;
    const type = channel === 'call' ? 'call' : 'message';
    if (!(await logContactAttempt(workspace, { personId: id, type }))) return;
    try {
      await workspace.adapters.links.openUrl(buildContactUrl(channel, phone));
    } catch {
      await saveFailedAttempt(workspace);
      showSnackbar(t(`notStarted.${type}`));
    }
  }

  return {
    callPerson: person => reportSave(contactPerson(person, 'call')),
    messagePerson: (person, channel) => reportSave(contactPerson(person, channel)),
  };
}
