import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Flex } from '../../components/ui/Flex';
import { Icon } from '../../components/ui/Icon';
import {
  CloudSlashIcon,
  ExportIcon,
  FileCsvIcon,
  FileTextIcon,
  LockIcon,
} from '../../components/ui/icons';
import { IconText } from '../../components/ui/IconText';
import { Text } from '../../components/ui/Text';
import { useToday } from '../../hooks/useCurrentTime';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatDayAndTime } from '../../i18n/dates';
import { spacing } from '../../theme/tokens';
import { useExport } from './useExport';

const FORMATS = [
  { format: 'csv', icon: FileCsvIcon },
  { format: 'json', icon: FileTextIcon },
] as const;

/** A card for each format. They are disabled until a first download has set `lastSyncedAt`. */
export function ExportFormats({ lastSyncedAt }: { lastSyncedAt: string | null }) {
  const { t } = useTranslation('export');
  const { activeFormat, startExport } = useExport();
  const today = useToday();
  const connection = useSyncStatus('connection');
  const isDisconnected = connection === 'offline' || connection === 'failing';
  return (
    <>
      {isDisconnected && lastSyncedAt !== null && (
        <Banner
          icon={CloudSlashIcon}
          message={t('outdated', { time: formatDayAndTime(lastSyncedAt, today) })}
        />
      )}
      {FORMATS.map(({ format, icon }) => (
        <Card key={format}>
          <Flex row gap="sm">
            <Icon source={icon} size="lg" color="accent" />
            <Text variant="section" role="heading">
              {t(`${format}.title`)}
            </Text>
          </Flex>
          <Text color="textSecondary">{t(`${format}.description`)}</Text>
          <Button
            label={t(`${format}.action`)}
            icon={ExportIcon}
            busy={activeFormat === format}
            disabled={lastSyncedAt === null || (activeFormat !== null && activeFormat !== format)}
            onPress={() => startExport(format)}
            style={styles.button}
          />
        </Card>
      ))}
      <IconText icon={LockIcon} text={t('privacy')} />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.sm } });
