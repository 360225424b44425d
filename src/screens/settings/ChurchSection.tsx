import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BriefcaseIcon,
  ChurchIcon,
  ExportIcon,
  HouseIcon,
  TagIcon,
  UsersThreeIcon,
} from '../../components/ui/icons';
import { LinkRow } from '../../components/ui/LinkRow';
import { Row } from '../../components/ui/Row';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { useMembership, useWorkspace } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { renameChurch } from '../../services/account/team';
import { NameSheet } from './NameSheet';

const CLASSIFICATION_LINKS = [
  { table: 'categories', icon: TagIcon },
  { table: 'homeGroups', icon: HouseIcon },
  { table: 'departments', icon: BriefcaseIcon },
] as const;

export function ChurchSection() {
  const { t } = useTranslation(['settings', 'team']);
  const workspace = useWorkspace();
  const { churchName } = useMembership();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <View>
      <SectionHeader title={t('sections.church')} />
      <LinkRow icon={UsersThreeIcon} title={t('team:title')} href={hrefs.team} />
      {CLASSIFICATION_LINKS.map(({ table, icon }) => (
        <LinkRow
          key={table}
          icon={icon}
          title={t(`church.${table}`)}
          href={hrefs.classifications(table)}
        />
      ))}
      <LinkRow icon={ExportIcon} title={t('church.export')} href={hrefs.export} />
      <Row
        icon={ChurchIcon}
        title={t('church.name')}
        subtitle={churchName}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <NameSheet
          title={t('church.rename')}
          label={t('church.name')}
          initialName={churchName}
          limit={fieldLimits.ChurchUpdate.name}
          onSave={name => renameChurch(workspace, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}
