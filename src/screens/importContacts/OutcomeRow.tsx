import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/ui/Avatar';
import { Icon } from '../../components/ui/Icon';
import { CaretRightIcon } from '../../components/ui/icons';
import { Row } from '../../components/ui/Row';
import type { ImportOutcome } from '../../domain/contactImport';
import { formatFullName } from '../../domain/names';
import { hrefs } from '../../navigation/hrefs';
import type { OverridableSkip } from './useImportSummary';

interface OutcomeRowProps {
  outcome: ImportOutcome;
  onOpenSkip: (skip: OverridableSkip) => void;
}

export function OutcomeRow({ outcome, onOpenSkip }: OutcomeRowProps) {
  const { t } = useTranslation('contacts');
  const { label, phoneNumbers } = outcome.entry;
  const rowProps = { title: label, leading: <Avatar name={label} /> };
  const caret = <Icon source={CaretRightIcon} size="sm" color="textSecondary" />;

  if (outcome.status === 'created') {
    const openPerson = () => router.push(hrefs.person(outcome.personId));
    return <Row {...rowProps} trailing={caret} onPress={openPerson} />;
  }
  const reason = t(`reasons.${outcome.status}`, {
    name: 'match' in outcome ? formatFullName(outcome.match) : '',
    number: phoneNumbers.join(', '),
  });
  if (!('values' in outcome)) return <Row {...rowProps} subtitle={reason} />;
  return (
    <Row {...rowProps} subtitle={reason} trailing={caret} onPress={() => onOpenSkip(outcome)} />
  );
}
