import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { updatePerson } from '../../db/repositories/people';
import type { Person } from '../../db/tables';
import { formatLocalDate, getDayStart } from '../../domain/calendarDays';
import { findSnoozeEnd } from '../../domain/snooze';
import { useAdapters } from '../../hooks/useAppContext';
import { useToday } from '../../hooks/useCurrentTime';
import { useWorkspace } from '../../hooks/useWorkspace';
import { formatDate } from '../../i18n/dates';
import { showSnackbar } from '../../stores/snackbarStore';
import { reportSave } from '../feedback';
import { BellIcon, BellZIcon, CalendarBlankIcon, SunIcon } from '../ui/icons';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface SnoozeSheetProps {
  person: Pick<Person, 'id' | 'firstName' | 'snoozedUntil'>;
  onClose: () => void;
}

const PRESETS = [
  { labelKey: 'tomorrow', dayCount: 1, icon: SunIcon },
  { labelKey: 'nextWeek', dayCount: 7, icon: BellZIcon },
] as const;

/** Takes a person off Today until a date, or ends their snooze. */
export function SnoozeSheet({ person, onClose }: SnoozeSheetProps) {
  const { t } = useTranslation(['followUp', 'common']);
  const { DateTimePicker } = useAdapters();
  const workspace = useWorkspace();
  const today = useToday();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const snoozeEnd = findSnoozeEnd(person, today);
  const title = t('snooze.title', { name: person.firstName });

  const writeSnooze = (snoozedUntil: string | null) =>
    updatePerson(workspace, person.id, { snoozedUntil });
  const selectDate = (date: string | null) => {
    onClose();
    const message = date ? t('snooze.until', { date: formatDate(date, today) }) : t('snooze.ended');
    reportSave(writeSnooze(date), () =>
      showSnackbar(message, {
        label: t('common:actions.undo'),
        onPress: () => reportSave(writeSnooze(person.snoozedUntil)),
      }),
    );
  };

  if (isPickingDate) {
    const tomorrow = new Date(getDayStart(today, 1));
    return (
      <DateTimePicker
        title={title}
        mode="date"
        value={snoozeEnd ? new Date(getDayStart(snoozeEnd)) : tomorrow}
        minimumDate={tomorrow}
        onConfirm={date => selectDate(formatLocalDate(date))}
        onDismiss={() => setIsPickingDate(false)}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{t('snooze.explanation')}</Text>
      <View>
        {PRESETS.map(({ labelKey, dayCount, icon }) => {
          const date = formatLocalDate(getDayStart(today, dayCount));
          return (
            <Row
              key={labelKey}
              icon={icon}
              title={t(`delays.${labelKey}`)}
              subtitle={formatDate(date, today)}
              onPress={() => selectDate(date)}
            />
          );
        })}
        <Row
          icon={CalendarBlankIcon}
          title={t('snooze.pickDate')}
          onPress={() => setIsPickingDate(true)}
        />
        {snoozeEnd && (
          <Row icon={BellIcon} title={t('snooze.end')} onPress={() => selectDate(null)} />
        )}
      </View>
    </Sheet>
  );
}
