import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { MissingScreen } from '../../components/layout/MissingScreen';
import { Screen } from '../../components/layout/Screen';
import { personOverviewQuery } from '../../db/queries/personOverview';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParameter } from '../../navigation/useRouteParameter';
import { PersonFormSheet, type PersonForm } from './forms/PersonFormSheet';
import { Overview } from './overview/Overview';
import { PersonHeader } from './PersonHeader';
import { Timeline } from './timeline/Timeline';

export function PersonScreen() {
  const { t } = useTranslation('person');
  const personId = useRouteParameter('personId');
  const overview = useLocalQuery(personOverviewQuery, personId);
  // A form is mounted apart from the content, so that it outlives a pull that removes the person.
  const [openForm, setOpenForm] = useState<PersonForm | null>(null);

  return (
    <>
      {overview.data === undefined && <LoadingScreen queries={[overview]} />}
      {overview.data === null && <MissingScreen title={t('missingTitle')} />}
      {overview.data && (
        <Screen header={<PersonHeader person={overview.data.person} />}>
          <Timeline
            person={overview.data.person}
            header={<Overview overview={overview.data} onOpenForm={setOpenForm} />}
            onOpenForm={setOpenForm}
          />
        </Screen>
      )}
      {openForm && (
        <PersonFormSheet form={openForm} personId={personId} onClose={() => setOpenForm(null)} />
      )}
    </>
  );
}
