import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionHeading } from '../../components/layout/ActionHeading';
import { Chip } from '../../components/ui/Chip';
import { AddressBookIcon, CheckCircleIcon } from '../../components/ui/icons';
import { SearchField } from '../../components/ui/SearchField';
import { TextButton } from '../../components/ui/TextButton';
import { hrefs } from '../../navigation/hrefs';
import { spacing } from '../../theme/tokens';
import { FilterBar } from './FilterBar';
import type { PeopleList } from './usePeopleList';
import type { PeopleSelection } from './usePeopleSelection';

interface PeopleHeaderProps {
  list: PeopleList;
  selection: PeopleSelection;
}

export function PeopleHeader({ list, selection }: PeopleHeaderProps) {
  const { t } = useTranslation(['people', 'common']);
  const { criteria, matchCount, isEmpty } = list;
  const showsCount = !isEmpty && matchCount !== undefined;
  return (
    <>
      <ActionHeading
        title={t('common:navigation.people')}
        subtitle={showsCount ? t('personCount', { count: matchCount }) : undefined}
      >
        {!isEmpty && (
          <Chip
            label={t('import')}
            aria-label={t('importContacts')}
            icon={AddressBookIcon}
            onPress={() => router.navigate(hrefs.importContacts)}
          />
        )}
      </ActionHeading>
      <SearchField label={t('search')} value={criteria.search} onChangeText={list.setSearch} />
      {!isEmpty && (
        <FilterBar list={list}>
          <TextButton
            label={t(selection.isActive ? 'selection.selectAll' : 'selection.start')}
            icon={CheckCircleIcon}
            disabled={matchCount === 0}
            onPress={selection.isActive ? selection.selectAll : selection.startSelection}
            style={styles.selectButton}
          />
        </FilterBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({ selectButton: { marginRight: -spacing.md } });
