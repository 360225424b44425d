import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { reportSave } from '../../components/feedback';
import { LockIcon } from '../../components/ui/icons';
import { Row } from '../../components/ui/Row';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAdapters } from '../../hooks/useAppContext';
import { useAppLock } from '../../hooks/useAppLock';

export function AppLockRow() {
  const { t } = useTranslation('lock');
  const { appState, localAuthentication } = useAdapters();
  const { appLock, status } = useAppLock();
  const { data: hasPasscode = true, refetch } = useQuery({
    queryKey: ['hasPasscode'],
    queryFn: localAuthentication.isAvailable,
  });
  useEffect(() => appState.subscribe(() => void refetch()), [appState, refetch]);

  const isEnabled = status !== 'disabled';
  const rowProps = {
    icon: LockIcon,
    title: t('title'),
    subtitle: hasPasscode ? t('description') : t('needsPasscode'),
  };
  if (!hasPasscode && !isEnabled) return <Row {...rowProps} />;
  return (
    <SwitchRow
      {...rowProps}
      value={isEnabled}
      onChange={value => reportSave(appLock.setEnabled(value))}
    />
  );
}
