import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { CheckMark } from '../../components/ui/CheckMark';
import { Row } from '../../components/ui/Row';
import type { AddressBookEntry } from '../../domain/addressBook';
import { listValidPhones } from '../../domain/contactImport';
import { formatPhoneNumber, type Region } from '../../domain/phoneNumbers';

interface ContactRowProps {
  entry: AddressBookEntry;
  region: Region | null;
  isImported: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** A contact with the number that an import would save. Only the rendered rows parse theirs. */
export function ContactRow({ entry, region, isImported, isSelected, onPress }: ContactRowProps) {
  const { t } = useTranslation('contacts');
  const formattedPhone = useMemo(() => {
    const [phone] = listValidPhones(entry, region);
    return phone && formatPhoneNumber(phone);
  }, [entry, region]);
  const [typedNumber] = entry.phoneNumbers;
  return (
    <Row
      role="checkbox"
      aria-checked={isSelected}
      title={entry.label}
      subtitle={
        formattedPhone ??
        (typedNumber ? t('invalidNumber', { number: typedNumber }) : t('noNumber'))
      }
      leading={<Avatar name={entry.label} />}
      trailing={<CheckMark checked={isSelected} />}
      onPress={onPress}
    >
      {isImported && <Badge label={t('reasons.alreadyImported')} />}
    </Row>
  );
}
