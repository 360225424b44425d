import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CLASSIFICATION_ICONS } from '../../components/people/classificationOptions';
import { ChurchIcon, ExportIcon, UsersThreeIcon } from '../../components/ui/icons';
import { LinkRow } from '../../components/ui/LinkRow';
import { Row } from '../../components/ui/Row';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { CLASSIFICATION_TABLE_NAMES } from '../../db/queries/classifications';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { useMembership, useWorkspace } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { renameChurch } from '../../services/account/team';
import { NameSheet } from './NameSheet';

export function ChurchSection() {
  const { t } = useTranslation(['settings', 'classifications', 'team']);
  const workspace = useWorkspace();
  const { churchName } = useMembership();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <View>
      <SectionHeader title={t('sections.church')} />
      <LinkRow icon={UsersThreeIcon} title={t('team:title')} href={hrefs.team} />
      {CLASSIFICATION_TABLE_NAMES.map(table => (
        <LinkRow
          key={table}
          icon={CLASSIFICATION_ICONS[table]}
          title={t(`classifications:${table}.title`)}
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
