import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SyncedEmptyState } from '../../components/sync/SyncedEmptyState';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import {
  AddressBookIcon,
  MagnifyingGlassIcon,
  UserPlusIcon,
  UsersIcon,
} from '../../components/ui/icons';
import { hrefs } from '../../navigation/hrefs';
import type { PeopleList } from './usePeopleList';

export function PeopleEmptyState({ list }: { list: PeopleList }) {
  const { t } = useTranslation(['people', 'common']);
  if (!list.isEmpty) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={t('common:states.noMatches')}
        message={t(list.hasFilters ? 'filters.noMatchesMessage' : 'noMatchesMessage')}
      >
        {list.hasFilters && (
          <Button label={t('filters.clear')} variant="secondary" onPress={list.clearFilters} />
        )}
      </EmptyState>
    );
  }
  return (
    <SyncedEmptyState icon={UsersIcon} title={t('emptyTitle')} message={t('emptyMessage')}>
      <Button
        label={t('captureFirst')}
        icon={UserPlusIcon}
        onPress={() => router.navigate(hrefs.capture)}
      />
      <Button
        label={t('importContacts')}
        variant="secondary"
        icon={AddressBookIcon}
        onPress={() => router.navigate(hrefs.importContacts)}
      />
    </SyncedEmptyState>
  );
}
