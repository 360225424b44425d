import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryStatus } from '../../components/ui/QueryStatus';
import { Text } from '../../components/ui/Text';
import { stepEnrollmentsQuery } from '../../db/queries/board';
import { usePagedQuery } from '../../hooks/useLocalQuery';
import { DISABLED_OPACITY, radii, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { BoardCard, type BoardCardProps } from './BoardCard';
import { ColumnHeader, type ColumnHeaderProps } from './ColumnHeader';

interface BoardColumnProps
  extends ColumnHeaderProps, Pick<BoardCardProps, 'pressedCard' | 'onMove'> {
  width: number;
  draggedEnrollmentId: string | null;
  isDropTarget: boolean;
}

export function BoardColumn(props: BoardColumnProps) {
  const { pipeline, step, width, draggedEnrollmentId, isDropTarget, ...cardProps } = props;
  const { t } = useTranslation('pipelines');
  const styles = useStyles();
  const enrollments = usePagedQuery(stepEnrollmentsQuery, { stepId: step.id });
  const items = enrollments.isError ? undefined : enrollments.items;
  const rejectsDrop = draggedEnrollmentId !== null && step.archived;
  return (
    <View
      role="group"
      aria-label={step.name}
      style={[
        styles.column,
        { width },
        isDropTarget && styles.target,
        rejectsDrop && styles.disabled,
      ]}
    >
      <ColumnHeader pipeline={pipeline} step={step} />
      <FlashList
        data={items ?? []}
        keyExtractor={enrollment => enrollment.id}
        renderItem={({ item }) => (
          <BoardCard
            {...cardProps}
            enrollment={item}
            step={step}
            isDragged={item.id === draggedEnrollmentId}
          />
        )}
        onEndReached={enrollments.loadNextPage}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          items ? (
            <Text color="textSecondary" align="center" style={styles.emptyMessage}>
              {t('board.emptyStep')}
            </Text>
          ) : (
            <QueryStatus queries={[enrollments]} />
          )
        }
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  column: {
    overflow: 'hidden',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  target: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  disabled: { opacity: DISABLED_OPACITY },
  emptyMessage: { padding: spacing.xl },
}));
