import { useTranslation } from 'react-i18next';
import { useContactActions } from '../../components/followUp/useContactActions';
import { IconButton } from '../../components/ui/IconButton';
import { PhoneIcon } from '../../components/ui/icons';
import type { PersonSummary } from '../../db/queries/people';
import { formatFullName } from '../../domain/names';

/** Renders nothing for a person without a phone number. */
export function CallButton({ person }: { person: PersonSummary }) {
  const { t } = useTranslation('today');
  const { callPerson } = useContactActions();
  if (person.phone === null) return null;
  return (
    <IconButton
      icon={PhoneIcon}
      tone="accent"
      label={t('call', { name: formatFullName(person) })}
      onPress={() => callPerson(person)}
    />
  );
}
