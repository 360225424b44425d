import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { Flex } from '../../components/ui/Flex';
import { Icon } from '../../components/ui/Icon';
import { PencilSimpleIcon } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { useMembership, useWorkspace } from '../../hooks/useWorkspace';
import { updateProfile } from '../../services/account/account';
import { NameSheet } from './NameSheet';

export function ProfileCard() {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const workspace = useWorkspace();
  const { displayName, email, role, churchName } = useMembership();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card accessibilityHint={t('changeName')} onPress={() => setIsEditing(true)}>
        <Flex row gap="md">
          <Avatar name={displayName} size={56} />
          <Flex grow gap="xxs">
            <Text variant="title">{displayName}</Text>
            <Text variant="metadata" color="textSecondary">
              {t(`common:roles.${role}`)} · {churchName}
            </Text>
            <Text variant="metadata" color="textSecondary" numberOfLines={1}>
              {email}
            </Text>
          </Flex>
          <Icon source={PencilSimpleIcon} size="sm" color="textSecondary" />
        </Flex>
      </Card>
      {isEditing && (
        <NameSheet
          title={t('changeName')}
          label={t('auth:displayName')}
          initialName={displayName}
          limit={fieldLimits.ProfileUpdate.displayName}
          onSave={name => updateProfile(workspace, name)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
