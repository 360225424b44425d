import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactActions } from '../../../components/followUp/useContactActions';
import { EnrollSheet } from '../../../components/pipelines/EnrollSheet';
import { Banner } from '../../../components/ui/Banner';
import { Flex } from '../../../components/ui/Flex';
import { KanbanIcon, MicrophoneSlashIcon, PlusIcon } from '../../../components/ui/icons';
import { MenuSheet } from '../../../components/ui/MenuSheet';
import type { PersonOverview } from '../../../db/queries/personOverview';
import { usePermission } from '../../../hooks/usePermission';
import { hrefs } from '../../../navigation/hrefs';
import { ENTRY_ICONS } from '../entryIcons';
import type { OpenFormProps } from '../forms/PersonFormSheet';
import { QuickActionButton } from './QuickActionButton';

export function QuickActions({
  overview: { person, enrollments },
  onOpenForm,
}: { overview: PersonOverview } & OpenFormProps) {
  const { t } = useTranslation(['person', 'common']);
  const { callPerson } = useContactActions();
  const microphone = usePermission('microphone');
  const [sheet, setSheet] = useState<'menu' | 'enroll' | null>(null);
  const closeSheet = () => setSheet(null);

  const menuItems = [
    {
      label: t('add.interaction'),
      description: t('add.interactionDescription'),
      icon: ENTRY_ICONS.meeting,
      onPress: () => onOpenForm({ name: 'interaction' }),
    },
    {
      label: t('add.prayer'),
      icon: ENTRY_ICONS.prayer,
      onPress: () => onOpenForm({ name: 'note', kind: 'prayer' }),
    },
    {
      label: t('add.task'),
      icon: ENTRY_ICONS.task,
      onPress: () => router.navigate(hrefs.newTask(person.id)),
    },
    { label: t('add.enrollment'), icon: KanbanIcon, onPress: () => setSheet('enroll') },
  ];

  return (
    <>
      <Flex row wrap gap="sm" align="stretch">
        <QuickActionButton
          variant="primary"
          icon={ENTRY_ICONS.call}
          text={t('quickActions.call')}
          disabled={person.phone === null}
          onPress={() => callPerson(person)}
        />
        <QuickActionButton
          icon={ENTRY_ICONS.note}
          text={t('kinds.note')}
          label={t('add.note')}
          onPress={() => onOpenForm({ name: 'note', kind: 'note' })}
        />
        <QuickActionButton
          icon={microphone.isRefused ? MicrophoneSlashIcon : ENTRY_ICONS.voiceNote}
          text={t('quickActions.voice')}
          label={t('add.voiceNote')}
          disabled={microphone.isRefused}
          onPress={() => router.navigate(hrefs.recorder(person.id))}
        />
        <QuickActionButton
          icon={PlusIcon}
          text={t('common:actions.add')}
          onPress={() => setSheet('menu')}
        />
      </Flex>
      {microphone.isRefused && (
        <Banner
          icon={MicrophoneSlashIcon}
          message={t('microphoneRefused')}
          action={{ label: t('common:actions.openSettings'), onPress: microphone.openSettings }}
        />
      )}
      {sheet === 'menu' && (
        <MenuSheet title={t('common:actions.add')} items={menuItems} onClose={closeSheet} />
      )}
      {sheet === 'enroll' && (
        <EnrollSheet
          personIds={[person.id]}
          excludedPipelineIds={enrollments
            .filter(({ enrollment }) => enrollment.status === 'active')
            .map(({ pipeline }) => pipeline.id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
