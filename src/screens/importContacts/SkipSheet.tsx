import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DuplicateSheet } from '../../components/people/DuplicateSheet';
import { UserIcon, UserPlusIcon } from '../../components/ui/icons';
import { MenuSheet } from '../../components/ui/MenuSheet';
import { formatFullName } from '../../domain/names';
import { hrefs } from '../../navigation/hrefs';
import type { OverridableSkip } from './useImportSummary';

interface SkipSheetProps {
  skip: OverridableSkip;
  onCreate: () => void;
  onClose: () => void;
}

/** Offers to create a skipped contact after all, or to open the person whom it duplicates. */
export function SkipSheet({ skip, onCreate, onClose }: SkipSheetProps) {
  const { t } = useTranslation(['contacts', 'capture']);
  if (skip.status === 'samePhone') {
    return <DuplicateSheet existingPerson={skip.match} onCreate={onCreate} onClose={onClose} />;
  }
  const isDuplicate = 'match' in skip;
  return (
    <MenuSheet
      title={skip.entry.label}
      onClose={onClose}
      items={[
        isDuplicate && {
          label: t('capture:duplicate.openExisting'),
          description: formatFullName(skip.match),
          icon: UserIcon,
          onPress: () => router.push(hrefs.person(skip.match.id)),
        },
        {
          label: isDuplicate ? t('capture:duplicate.createAnyway') : t('createWithoutNumber'),
          icon: UserPlusIcon,
          onPress: onCreate,
        },
      ]}
    />
  );
}
