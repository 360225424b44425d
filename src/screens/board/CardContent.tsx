import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { Badge } from '../../components/ui/Badge';
import { Flex } from '../../components/ui/Flex';
import { BellZIcon, ClockIcon, FlagIcon, UserIcon } from '../../components/ui/icons';
import { IconText } from '../../components/ui/IconText';
import { Text } from '../../components/ui/Text';
import type { EnrollmentWithPerson } from '../../db/queries/board';
import type { Step } from '../../db/tables';
import { countCalendarDays } from '../../domain/calendarDays';
import { formatFullName } from '../../domain/names';
import { isActionNeeded } from '../../domain/needsAction';
import { findSnoozeEnd } from '../../domain/snooze';
import { useToday } from '../../hooks/useCurrentTime';
import { useMembers } from '../../hooks/useMembers';
import { formatDate } from '../../i18n/dates';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';

export interface CardContentProps {
  enrollment: EnrollmentWithPerson;
  step: Step;
}

/** What a card shows. The right of its last line stays free for the "Move to…" button. */
export function CardContent({ enrollment: { person, enteredStepAt }, step }: CardContentProps) {
  const { t } = useTranslation(['pipelines', 'common', 'followUp']);
  const { fontScale } = useWindowDimensions();
  const { getAssigneeName } = useMembers();
  const today = useToday();
  const snoozeEnd = findSnoozeEnd(person, today);
  return (
    <Flex style={styles.content}>
      <Flex row gap="md" align="flex-start">
        <PersonAvatar person={person} />
        <Flex grow gap="xs">
          <Text variant="title" numberOfLines={2}>
            {formatFullName(person)}
          </Text>
          <IconText icon={UserIcon} text={getAssigneeName(person.assigneeId)} numberOfLines={1} />
          {snoozeEnd !== null && (
            <IconText
              icon={BellZIcon}
              text={t('followUp:snooze.until', { date: formatDate(snoozeEnd, today) })}
            />
          )}
          {isActionNeeded(step, enteredStepAt, today) && (
            <Badge tone="warning" icon={FlagIcon} label={t('common:needsAction')} />
          )}
        </Flex>
      </Flex>
      <Flex justify="center" style={[styles.days, { minHeight: TOUCH_TARGET_SIZE * fontScale }]}>
        <IconText
          icon={ClockIcon}
          text={t('board.days', { count: countCalendarDays(enteredStepAt, today) })}
        />
      </Flex>
    </Flex>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  days: { width: '45%' },
});
