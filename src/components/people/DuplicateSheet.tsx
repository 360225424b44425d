import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatFullName, type PersonName } from '../../domain/names';
import { hrefs } from '../../navigation/hrefs';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface DuplicateSheetProps {
  existingPerson: PersonName & { id: string };
  onCreate: () => void;
  onClose: () => void;
}

/** The existing person opens above the current screen, so going back finds the input intact. */
export function DuplicateSheet({ existingPerson, onCreate, onClose }: DuplicateSheetProps) {
  const { t } = useTranslation('capture');
  const openExistingPerson = () => {
    onClose();
    router.push(hrefs.person(existingPerson.id));
  };
  return (
    <Sheet
      title={t('duplicate.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('duplicate.openExisting')} onPress={openExistingPerson} />
          <Button label={t('duplicate.createAnyway')} variant="secondary" onPress={onCreate} />
        </>
      }
    >
      <Text>{t('duplicate.message', { name: formatFullName(existingPerson) })}</Text>
    </Sheet>
  );
}
