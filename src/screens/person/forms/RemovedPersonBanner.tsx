import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { personQuery } from '../../../db/queries/people';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

/** Says where a new entry will go once a pull has removed its person: the server rejects it. */
export function RemovedPersonBanner({ personId }: { personId: string }) {
  const { t } = useTranslation('person');
  const person = useLocalQuery(personQuery, personId);
  return person.data === null && <Banner tone="warning" message={t('removedWhileWriting')} />;
}
