import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrayerActions } from '../../../components/followUp/usePrayerActions';
import { Button } from '../../../components/ui/Button';
import { CheckIcon } from '../../../components/ui/icons';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import type { Note } from '../../../db/tables';
import { ENTRY_ICONS } from '../entryIcons';
import { ValueRow } from './ValueRow';

const COLLAPSED_PRAYER_COUNT = 2;

export function OpenPrayers({ prayers }: { prayers: Note[] }) {
  const { t } = useTranslation('person');
  const [isExpanded, setIsExpanded] = useState(false);
  const shownPrayers = isExpanded ? prayers : prayers.slice(0, COLLAPSED_PRAYER_COUNT);
  const hiddenCount = prayers.length - shownPrayers.length;
  return (
    <>
      {shownPrayers.map(prayer => (
        <PrayerRow key={prayer.id} prayer={prayer} />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={t('morePrayers', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

function PrayerRow({ prayer }: { prayer: Note }) {
  const { t } = useTranslation(['person', 'prayers']);
  const { markAnswered } = usePrayerActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ValueRow
        icon={ENTRY_ICONS.prayer}
        label={t('openPrayer')}
        value={prayer.text}
        numberOfLines={2}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('kinds.prayer')}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <Button
              label={t('prayers:markAnswered')}
              icon={CheckIcon}
              onPress={() => {
                setIsSheetOpen(false);
                markAnswered(prayer.id);
              }}
            />
          }
        >
          <Text>{prayer.text}</Text>
        </Sheet>
      )}
    </>
  );
}
