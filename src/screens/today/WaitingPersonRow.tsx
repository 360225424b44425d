import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { AssigneeLine } from '../../components/tasks/AssigneeLine';
import { Flex } from '../../components/ui/Flex';
import { IconButton } from '../../components/ui/IconButton';
import { BellZIcon, CheckIcon, PushPinIcon } from '../../components/ui/icons';
import { IconText } from '../../components/ui/IconText';
import { Row } from '../../components/ui/Row';
import { formatFullName } from '../../domain/names';
import { hrefs } from '../../navigation/hrefs';
import { spacing } from '../../theme/tokens';
import { CallButton } from './CallButton';
import type { WaitingPerson } from './useTodayItems';

interface WaitingPersonRowProps {
  person: WaitingPerson;
  onSnooze: () => void;
}

const AVATAR_SIZE = 48;

export function WaitingPersonRow({ person, onSnooze }: WaitingPersonRowProps) {
  const { t } = useTranslation('today');
  const name = formatFullName(person);
  return (
    <View>
      <Row
        leading={<PersonAvatar person={person} size={AVATAR_SIZE} />}
        title={name}
        subtitle={person.reason}
        onPress={() => router.navigate(hrefs.person(person.id))}
        trailingControl={
          <Flex row style={styles.actions}>
            <IconButton icon={BellZIcon} label={t('snooze', { name })} onPress={onSnooze} />
            <CallButton person={person} />
          </Flex>
        }
      >
        <AssigneeLine assigneeId={person.assigneeId} />
        {person.wasContactedToday && (
          <IconText icon={CheckIcon} text={t('contactedToday')} color="accent" />
        )}
      </Row>
      {person.pinnedNote !== null && (
        <View style={styles.pinnedNote}>
          <IconText icon={PushPinIcon} text={person.pinnedNote} color="text" numberOfLines={3} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginLeft: -spacing.md },
  pinnedNote: {
    marginTop: -spacing.xs,
    marginLeft: AVATAR_SIZE + spacing.md,
    paddingBottom: spacing.md,
  },
});
