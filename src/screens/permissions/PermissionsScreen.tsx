import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import {
  AddressBookIcon,
  ArrowSquareOutIcon,
  BellIcon,
  CalendarBlankIcon,
  CameraIcon,
  CaretRightIcon,
  MicrophoneIcon,
} from '../../components/ui/icons';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { usePermission } from '../../hooks/usePermission';

const PERMISSIONS = [
  { kind: 'microphone', icon: MicrophoneIcon },
  { kind: 'camera', icon: CameraIcon },
  { kind: 'contacts', icon: AddressBookIcon },
  { kind: 'calendar', icon: CalendarBlankIcon },
  { kind: 'notifications', icon: BellIcon },
] as const;

const BADGES = {
  undetermined: { labelKey: 'notAsked', tone: 'neutral' },
  granted: { labelKey: 'allowed', tone: 'accent' },
  denied: { labelKey: 'notAllowed', tone: 'warning' },
  blocked: { labelKey: 'notAllowed', tone: 'warning' },
} as const;

export function PermissionsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<StackHeader title={t('permissions.title')} />}>
      <ScrollContent>
        <Text color="textSecondary">{t('permissions.introduction')}</Text>
        {PERMISSIONS.map(permission => (
          <PermissionRow key={permission.kind} {...permission} />
        ))}
      </ScrollContent>
    </Screen>
  );
}

function PermissionRow({ kind, icon }: (typeof PERMISSIONS)[number]) {
  const { t } = useTranslation(['settings', 'common']);
  const { status, requestPermission, openSettings } = usePermission(kind);
  // iOS lists a permission in its settings only once the app has asked for it.
  const canPrompt = status === 'undetermined' || status === 'denied';
  const badge = status && BADGES[status];
  return (
    <Row
      icon={icon}
      title={t(`permissions.${kind}.name`)}
      subtitle={t(`permissions.${kind}.purpose`)}
      accessibilityHint={canPrompt ? t('permissions.allow') : t('common:actions.openSettings')}
      trailing={
        <Icon
          source={canPrompt ? CaretRightIcon : ArrowSquareOutIcon}
          size="sm"
          color="textSecondary"
        />
      }
      onPress={canPrompt ? () => void requestPermission() : openSettings}
    >
      {badge && <Badge label={t(`permissions.${badge.labelKey}`)} tone={badge.tone} />}
    </Row>
  );
}
