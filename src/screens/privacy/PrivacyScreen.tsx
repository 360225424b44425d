import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Card } from '../../components/ui/Card';
import { Flex } from '../../components/ui/Flex';
import { Icon } from '../../components/ui/Icon';
import {
  ChurchIcon,
  DeviceMobileIcon,
  ExportIcon,
  EyeIcon,
  ProhibitIcon,
  UserIcon,
} from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';

const TOPICS = [
  { key: 'ownership', icon: ChurchIcon },
  { key: 'tracking', icon: ProhibitIcon },
  { key: 'visibility', icon: EyeIcon },
  { key: 'storage', icon: DeviceMobileIcon },
  { key: 'otherApps', icon: ExportIcon },
  { key: 'rights', icon: UserIcon },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<StackHeader title={t('privacy.title')} />}>
      <ScrollContent>
        {TOPICS.map(({ key, icon }) => (
          <Card key={key}>
            <Flex row gap="md">
              <Icon source={icon} color="accent" />
              <Text variant="title" role="heading">
                {t(`privacy.${key}.title`)}
              </Text>
            </Flex>
            <Text>{t(`privacy.${key}.text`)}</Text>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
