import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading } from '../../components/layout/Heading';
import { ListContent } from '../../components/layout/ListContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { EmptyState } from '../../components/ui/EmptyState';
import { MagnifyingGlassIcon, UsersIcon } from '../../components/ui/icons';
import { Row } from '../../components/ui/Row';
import { SearchField } from '../../components/ui/SearchField';
import { peopleQuery } from '../../db/queries/peopleSearch';
import { formatFullName } from '../../domain/names';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { useDeviceRegion } from '../../hooks/useDeviceRegion';
import { usePagedQuery } from '../../hooks/useLocalQuery';
import { hrefs } from '../../navigation/hrefs';

export function PeopleScreen() {
  const { t } = useTranslation(['people', 'common']);
  const [search, setSearch] = useState('');
  const people = usePagedQuery(peopleQuery, { search, region: useDeviceRegion() });
  return (
    <TabScreen>
      <ListContent
        result={people}
        header={
          <>
            <Heading title={t('common:navigation.people')} />
            <SearchField label={t('search')} value={search} onChangeText={setSearch} />
          </>
        }
        emptyState={
          search ? (
            <EmptyState
              icon={MagnifyingGlassIcon}
              title={t('common:states.noMatches')}
              message={t('noMatchesMessage')}
            />
          ) : (
            <EmptyState icon={UsersIcon} title={t('emptyTitle')} message={t('emptyMessage')} />
          )
        }
        renderItem={person => (
          <Row
            leading={<PersonAvatar person={person} />}
            title={formatFullName(person)}
            subtitle={person.phone ? formatPhoneNumber(person.phone) : undefined}
            onPress={() => router.navigate(hrefs.person(person.id))}
          />
        )}
      />
    </TabScreen>
  );
}
