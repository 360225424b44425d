import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { FooterScreen } from '../../components/layout/FooterScreen';
import { ListContent } from '../../components/layout/ListContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Flex } from '../../components/ui/Flex';
import { AddressBookIcon } from '../../components/ui/icons';
import { TextButton } from '../../components/ui/TextButton';
import type { ImportOutcome } from '../../domain/contactImport';
import { hrefs } from '../../navigation/hrefs';
import { ContactRow } from './ContactRow';
import { PickerHeader } from './PickerHeader';
import { useContactPicker } from './useContactPicker';

export function ContactPicker({ onImported }: { onImported: (outcomes: ImportOutcome[]) => void }) {
  const { t } = useTranslation('contacts');
  const picker = useContactPicker(onImported);
  const { addressBook, matches, selectedCount } = picker;
  const hasSelection = selectedCount > 0;
  const emptyKey = picker.isSearching ? 'noMatches' : 'empty';

  return (
    <FooterScreen
      header={<StackHeader title={t('title')} />}
      footer={
        <Flex row wrap gap="sm">
          {hasSelection && (
            <TextButton label={t('clearSelection')} onPress={picker.clearSelection} />
          )}
          <Button
            grow
            label={hasSelection ? t('import', { count: selectedCount }) : t('importNone')}
            disabled={!hasSelection}
            busy={picker.isImporting}
            onPress={picker.importSelection}
          />
        </Flex>
      }
    >
      <ListContent
        result={{ ...addressBook, items: matches }}
        header={<PickerHeader picker={picker} />}
        renderItem={entry => (
          <ContactRow
            entry={entry}
            region={picker.region}
            isImported={picker.isImported(entry)}
            isSelected={picker.isSelected(entry)}
            onPress={() => picker.toggleEntry(entry)}
          />
        )}
        emptyState={
          <EmptyState
            icon={AddressBookIcon}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          >
            <TextButton label={t('captureInstead')} onPress={() => router.push(hrefs.capture)} />
          </EmptyState>
        }
      />
      <LeaveGuard hasUnsavedInput={hasSelection} />
    </FooterScreen>
  );
}
