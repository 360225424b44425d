import { useTranslation } from 'react-i18next';
import { DownloadProgress } from '../../components/sync/DownloadProgress';
import { Banner } from '../../components/ui/Banner';
import { Flex } from '../../components/ui/Flex';
import { LockIcon } from '../../components/ui/icons';
import { IconText } from '../../components/ui/IconText';
import { SearchField } from '../../components/ui/SearchField';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { RegionSelector } from './RegionSelector';
import type { useContactPicker } from './useContactPicker';

/** During a search it shows less, which leaves room for the matches above the keyboard. */
export function PickerHeader({ picker }: { picker: ReturnType<typeof useContactPicker> }) {
  const { t } = useTranslation('contacts');
  const { addressBook, isSearching, matches = [] } = picker;
  return (
    <>
      <SearchField label={t('search')} value={picker.search} onChangeText={picker.setSearch} />
      <DownloadProgress />
      {addressBook.hasLimitedAccess && (!isSearching || matches.length === 0) && (
        <Banner
          tone="accent"
          message={t('limited.message')}
          action={{ label: t('limited.action'), onPress: addressBook.extendAccess }}
        />
      )}
      {!isSearching && (
        <Flex>
          <IconText icon={LockIcon} text={t('privacy')} />
          <RegionSelector region={picker.region} onChange={picker.setRegion} />
        </Flex>
      )}
      {isSearching && matches.length > 1 && (
        <SectionHeader
          title={t('matchCount', { count: matches.length })}
          action={{ label: t('selectAll'), onPress: picker.selectNewMatches }}
        />
      )}
    </>
  );
}
