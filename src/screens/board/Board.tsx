import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MoveSheet } from '../../components/pipelines/MoveSheet';
import { Text } from '../../components/ui/Text';
import type { PipelineSummary } from '../../db/queries/board';
import type { Enrollment } from '../../db/tables';
import { spacing } from '../../theme/tokens';
import { BoardColumn } from './BoardColumn';
import { BOARD_PADDING, COLUMN_GAP, computeBoardLayout } from './boardLayout';
import { DragPreview } from './DragPreview';
import { useCardDrag } from './useCardDrag';

/** A pipeline's steps as columns, between which its cards can be dragged. */
export function Board({ pipeline }: { pipeline: PipelineSummary }) {
  const { t } = useTranslation('pipelines');
  const insets = useSafeAreaInsets();
  const viewportWidth = useWindowDimensions().width - insets.left - insets.right;
  const layout = computeBoardLayout(viewportWidth, pipeline.steps.length);
  const {
    gesture,
    scrollViewRef,
    handleScroll,
    pressedCard,
    draggedCard,
    pointer,
    previewCard,
    targetStep,
  } = useCardDrag(pipeline.steps, layout);
  const [movingEnrollment, setMovingEnrollment] = useState<Enrollment | null>(null);

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom + spacing.md }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.container}>
          <Animated.ScrollView
            ref={scrollViewRef}
            horizontal
            onScroll={handleScroll}
            snapToInterval={layout.columnInterval}
            decelerationRate="fast"
            showsHorizontalScrollIndicator={false}
            // Otherwise it takes the first tap in a column's person picker to close the keyboard.
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.columns}
          >
            {pipeline.steps.map(step => (
              <BoardColumn
                key={step.id}
                pipeline={pipeline}
                step={step}
                width={layout.columnWidth}
                draggedEnrollmentId={previewCard?.enrollment.id ?? null}
                isDropTarget={step.id === targetStep?.id}
                pressedCard={pressedCard}
                onMove={setMovingEnrollment}
              />
            ))}
          </Animated.ScrollView>
          {previewCard && (
            <DragPreview
              card={previewCard}
              width={layout.columnWidth}
              pointer={pointer}
              draggedCard={draggedCard}
            />
          )}
        </View>
      </GestureDetector>
      {pipeline.personCount > 0 && (
        <Text
          variant="label"
          color={targetStep ? 'accent' : 'textSecondary'}
          align="center"
          numberOfLines={2}
          style={styles.hint}
        >
          {targetStep ? t('board.dropHint', { step: targetStep.name }) : t('board.hint')}
        </Text>
      )}
      {movingEnrollment && (
        <MoveSheet enrollment={movingEnrollment} onClose={() => setMovingEnrollment(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  columns: { gap: COLUMN_GAP, paddingHorizontal: BOARD_PADDING },
  hint: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
