import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { GearIcon, ShieldCheckIcon } from '../../components/ui/icons';
import { LinkRow } from '../../components/ui/LinkRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Text } from '../../components/ui/Text';
import { getAppVersion } from '../../config/appVersion';
import { useMembership } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { AccountSection } from './AccountSection';
import { AppLockRow } from './AppLockRow';
import { ChurchSection } from './ChurchSection';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { isManager } = useMembership();
  return (
    <Screen header={<StackHeader title={t('common:navigation.settings')} />}>
      <ScrollContent>
        <ProfileCard />
        {isManager && <ChurchSection />}
        <View>
          <SectionHeader title={t('sections.phone')} />
          <AppLockRow />
          <LinkRow icon={GearIcon} title={t('permissions.title')} href={hrefs.permissions} />
          <LinkRow icon={ShieldCheckIcon} title={t('privacy.title')} href={hrefs.privacy} />
        </View>
        <AccountSection />
        <Text variant="metadata" color="textSecondary" align="center">
          {t('version', { version: getAppVersion() })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
