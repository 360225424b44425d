import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { CloudSlashIcon } from './icons';
import { QueryStatus, type QueryState } from './QueryStatus';

/** Like `QueryStatus`, for a read from the server: a failure shows its reason. */
export function ServerQueryStatus({ query }: { query: QueryState & { error: unknown } }) {
  const { t } = useTranslation();
  if (!query.isError) return <QueryStatus queries={[query]} />;
  return (
    <EmptyState
      icon={CloudSlashIcon}
      title={t('states.readFailedTitle')}
      message={translateError(query.error)}
    >
      <Button label={t('actions.retry')} variant="secondary" onPress={query.refetch} />
    </EmptyState>
  );
}
