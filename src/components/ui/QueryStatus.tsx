import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { WarningIcon } from './icons';

export interface QueryState {
  isError: boolean;
  refetch: () => unknown;
}

/** Stands in for content whose queries have no data yet: an error with a retry, or a spinner. */
export function QueryStatus({ queries }: { queries: QueryState[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const failedQueries = queries.filter(query => query.isError);
  if (failedQueries.length === 0) {
    return (
      <ActivityIndicator
        aria-label={t('states.loading')}
        size="large"
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon={WarningIcon}
      title={t('states.readFailedTitle')}
      message={t('states.readFailedMessage')}
    >
      <Button
        label={t('actions.retry')}
        onPress={() => failedQueries.forEach(query => query.refetch())}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
