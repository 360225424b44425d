import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Banner } from '../../components/ui/Banner';
import { CloudSlashIcon } from '../../components/ui/icons';
import { useIsOffline } from './useIsOffline';

/** The frame of the team's screens, which are read-only while offline. */
export function TeamFrame({ title, children }: { title?: string; children: ReactNode }) {
  const { t } = useTranslation('team');
  const isOffline = useIsOffline();
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent>
        {isOffline && <Banner tone="warning" icon={CloudSlashIcon} message={t('offline')} />}
        {children}
      </ScrollContent>
    </Screen>
  );
}
