import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { AddressBookIcon } from '../../components/ui/icons';
import { TextButton } from '../../components/ui/TextButton';
import type { usePermission } from '../../hooks/usePermission';
import { hrefs } from '../../navigation/hrefs';
import { logError } from '../../utils/logError';

/** Explains the import before the system asks for the permission, and again after a refusal. */
export function PermissionRequest({
  permission,
}: {
  permission: ReturnType<typeof usePermission>;
}) {
  const { t } = useTranslation(['contacts', 'common']);
  const { isRefused, status } = permission;
  const state = isRefused ? 'refused' : 'undetermined';
  const requestAccess = () => {
    permission
      .requestPermission()
      .catch((error: unknown) => logError('Requesting the contacts permission', error));
  };
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ScrollContent>
        <EmptyState
          icon={AddressBookIcon}
          title={t(`${state}.title`)}
          message={t(`${state}.message`)}
        >
          {isRefused && (
            <Button label={t('common:actions.openSettings')} onPress={permission.openSettings} />
          )}
          {status !== 'blocked' && (
            <Button
              label={t(`${state}.action`)}
              variant={isRefused ? 'secondary' : 'primary'}
              onPress={requestAccess}
            />
          )}
          {isRefused && (
            <TextButton label={t('captureInstead')} onPress={() => router.replace(hrefs.capture)} />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
