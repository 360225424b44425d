import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface SearchSheetProps<Item>
  extends
    Pick<SheetProps, 'title' | 'onClose'>,
    Pick<FlashListProps<Item>, 'data' | 'renderItem' | 'keyExtractor' | 'onEndReached'> {
  search: string;
  onSearchChange: (search: string) => void;
}

/** A full-height sheet with a search field above a virtualized list. */
export function SearchSheet<Item>({
  title,
  onClose,
  search,
  onSearchChange,
  ...listProps
}: SearchSheetProps<Item>) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose} fullHeight>
      <View style={styles.padded}>
        <SearchField label={t('actions.search')} value={search} onChangeText={onSearchChange} />
      </View>
      <FlashList
        {...listProps}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.padded}
        ListEmptyComponent={
          listProps.data && <Text color="textSecondary">{t('states.noMatches')}</Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
