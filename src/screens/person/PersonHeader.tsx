import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportSave } from '../../components/feedback';
import { SnoozeSheet } from '../../components/followUp/SnoozeSheet';
import { StackHeader } from '../../components/layout/StackHeader';
import { AssignSheet } from '../../components/people/AssignSheet';
import { Dialog } from '../../components/ui/Dialog';
import { IconButton } from '../../components/ui/IconButton';
import {
  BellZIcon,
  DotsThreeIcon,
  ExportIcon,
  PencilSimpleIcon,
  TrashIcon,
  UserSwitchIcon,
} from '../../components/ui/icons';
import { MenuSheet } from '../../components/ui/MenuSheet';
import { deletePerson } from '../../db/repositories/people';
import type { Person } from '../../db/tables';
import { formatFullName } from '../../domain/names';
import { useMembership, useWorkspace } from '../../hooks/useWorkspace';
import { translateExportError } from '../../i18n/exportErrors';
import { hrefs } from '../../navigation/hrefs';
import { navigateBack } from '../../navigation/navigateBack';
import { sharePersonExport } from '../../services/export/shareExport';
import { showSnackbar } from '../../stores/snackbarStore';

/** The actions on the person's record. Those that add to the timeline are in `QuickActions`. */
export function PersonHeader({ person }: { person: Person }) {
  const { t } = useTranslation(['person', 'common', 'followUp']);
  const workspace = useWorkspace();
  const { isManager } = useMembership();
  const [overlay, setOverlay] = useState<'menu' | 'snooze' | 'assign' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const name = formatFullName(person);

  const exportPerson = () => {
    sharePersonExport(workspace, person.id).catch((error: unknown) =>
      showSnackbar(translateExportError(error)),
    );
  };
  const confirmDeletion = () =>
    reportSave(deletePerson(workspace, person.id), () => {
      navigateBack();
      showSnackbar(t('delete.done', { name }));
    });

  const menuItems = [
    { label: t('followUp:snooze.action'), icon: BellZIcon, onPress: () => setOverlay('snooze') },
    isManager && {
      label: t('reassign'),
      icon: UserSwitchIcon,
      onPress: () => setOverlay('assign'),
    },
    isManager && {
      label: t('export'),
      icon: ExportIcon,
      onPress: exportPerson,
    },
    isManager && {
      label: t('common:actions.delete'),
      icon: TrashIcon,
      destructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <StackHeader>
        <IconButton
          icon={PencilSimpleIcon}
          label={t('common:actions.edit')}
          onPress={() => router.navigate(hrefs.personEdit(person.id))}
        />
        <IconButton
          icon={DotsThreeIcon}
          label={t('moreActions')}
          onPress={() => setOverlay('menu')}
        />
      </StackHeader>
      {overlay === 'menu' && <MenuSheet title={name} items={menuItems} onClose={closeOverlay} />}
      {overlay === 'snooze' && <SnoozeSheet person={person} onClose={closeOverlay} />}
      {overlay === 'assign' && (
        <AssignSheet
          personIds={[person.id]}
          assigneeId={person.assigneeId}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <Dialog
          title={t('delete.title', { name })}
          message={t('delete.message')}
          confirmLabel={t('common:actions.delete')}
          destructive
          onConfirm={confirmDeletion}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
