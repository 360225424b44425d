import { useTranslation } from 'react-i18next';
import { translateErrorCode } from '../../i18n/errors';
import { navigateBack } from '../../navigation/navigateBack';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { EyeSlashIcon } from '../ui/icons';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StackHeader } from './StackHeader';

/** Stands in for a pushed screen whose row is not on this device. */
export function MissingScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <EmptyState icon={EyeSlashIcon} title={title} message={translateErrorCode('not_found')}>
          <Button label={t('actions.close')} variant="secondary" onPress={navigateBack} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
