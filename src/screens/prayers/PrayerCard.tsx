import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePrayerActions } from '../../components/followUp/usePrayerActions';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { Card } from '../../components/ui/Card';
import { CheckIcon } from '../../components/ui/icons';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import type { OpenPrayer } from '../../db/queries/prayers';
import { formatFullName } from '../../domain/names';
import { useToday } from '../../hooks/useCurrentTime';
import { useMembers } from '../../hooks/useMembers';
import { formatDay } from '../../i18n/dates';
import { hrefs } from '../../navigation/hrefs';
import { spacing } from '../../theme/tokens';

export function PrayerCard({ prayer }: { prayer: OpenPrayer }) {
  const { t } = useTranslation('prayers');
  const today = useToday();
  const { getAuthorName } = useMembers();
  const { markAnswered } = usePrayerActions();
  return (
    <Card style={styles.card}>
      <Row
        leading={<PersonAvatar person={prayer.person} />}
        title={formatFullName(prayer.person)}
        subtitle={`${getAuthorName(prayer.byMemberId)} · ${formatDay(prayer.createdAt, today)}`}
        onPress={() => router.navigate(hrefs.person(prayer.person.id))}
      />
      <Text>{prayer.text}</Text>
      <TextButton
        label={t('markAnswered')}
        icon={CheckIcon}
        onPress={() => markAnswered(prayer.id)}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.md, paddingVertical: spacing.sm },
  action: { alignSelf: 'flex-end', marginRight: -spacing.sm },
});
