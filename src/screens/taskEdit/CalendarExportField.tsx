import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { usePermission } from '../../hooks/usePermission';
import { logError } from '../../utils/logError';
import type { TaskForm } from './useTaskForm';

/** The switch turns on only once the calendar permission is granted. */
export function CalendarExportField({ form }: { form: TaskForm }) {
  const { t } = useTranslation(['tasks', 'common']);
  const { isRefused, requestPermission, openSettings } = usePermission('calendar');
  const [wasRequested, setWasRequested] = useState(false);
  const { isExported } = form.values;

  async function setExported(shouldExport: boolean) {
    form.setValue('isExported', shouldExport && (await requestPermission()));
    setWasRequested(shouldExport);
  }

  return (
    <View>
      {/* Above the switch, because the space below the form's last field can be off-screen. */}
      {isRefused && (wasRequested || isExported) && (
        <Banner
          tone="warning"
          message={t('calendar.refused')}
          action={{ label: t('common:actions.openSettings'), onPress: openSettings }}
        />
      )}
      <SwitchRow
        title={t('calendar.export')}
        subtitle={t('calendar.hint')}
        value={isExported}
        onChange={value => {
          setExported(value).catch((error: unknown) => logError('Requesting a permission', error));
        }}
      />
    </View>
  );
}
