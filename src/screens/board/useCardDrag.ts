import { useState } from 'react';
import { GestureStateManager, usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playDragHaptic } from '../../components/feedback';
import { useMoveEnrollment } from '../../components/pipelines/useMoveEnrollment';
import type { EnrollmentWithPerson } from '../../db/queries/board';
import type { Step } from '../../db/tables';
import { durationsMs } from '../../theme/tokens';
import { findColumnIndex, type BoardLayout, type Pointer } from './boardLayout';
import { useEdgeScroll } from './useEdgeScroll';

/** A card under the finger, with the point of the card that the finger touched. */
export interface TouchedCard {
  enrollment: EnrollmentWithPerson;
  step: Step;
  locationX: number;
  locationY: number;
}

const LONG_PRESS_MS = 400;
const CARD_CHECK_DELAY_MS = 300;

/**
 * Drags a card between the columns of `steps`. The board has one gesture, and the drag preview is a
 * copy, so a drag continues when its card is recycled or a pull removes it from its column.
 */
export function useCardDrag(steps: Step[], layout: BoardLayout) {
  const moveEnrollment = useMoveEnrollment(steps);
  const hasReducedMotion = useReducedMotion();
  const [previewCard, setPreviewCard] = useState<TouchedCard | null>(null);
  const [hoveredIndex, setHoveredIndex] = useState<number | null>(null);

  // A card sets `pressedCard` while it is pressed. The gesture's activation ends that press.
  const pressedCard = useSharedValue<TouchedCard | null>(null);
  // The UI thread's counterpart of `previewCard`, from the start of a drag until the release.
  const draggedCard = useSharedValue<TouchedCard | null>(null);
  const pointer = useSharedValue<Pointer>({ x: 0, y: 0, translationX: 0 });
  const cardCheckTimer = useSharedValue<ReturnType<typeof setTimeout> | undefined>(undefined);
  const { scrollViewRef, scrollOffset, handleScroll } = useEdgeScroll(
    layout,
    pointer,
    previewCard !== null,
  );

  const findTargetStep = (card: TouchedCard, columnIndex: number | null) => {
    const step = columnIndex === null ? undefined : steps[columnIndex];
    return step && !step.archived && step.id !== card.step.id ? step : null;
  };
  const startDrag = (card: TouchedCard) => {
    playDragHaptic();
    setPreviewCard(card);
  };
  const dropCard = (card: TouchedCard, columnIndex: number | null) => {
    // The copy fades out first.
    setTimeout(() => setPreviewCard(null), durationsMs.release);
    const targetStep = findTargetStep(card, columnIndex);
    if (targetStep) moveEnrollment(card.enrollment.id, targetStep.id);
    else playDragHaptic();
    const finalIndex = steps.findIndex(({ id }) => id === (targetStep ?? card.step).id);
    scrollViewRef.current?.scrollTo({
      x: Math.min(Math.max(finalIndex, 0) * layout.columnInterval, layout.maxScrollOffset),
      animated: !hasReducedMotion,
    });
  };

  const gesture = usePanGesture({
    testID: 'cardDrag',
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    onBegin: ({ handlerTag }) => {
      // Activating without a card would cancel a slow tap on a button, or a scroll that starts late.
      const timer = setTimeout(() => {
        if (!pressedCard.get() && !draggedCard.get()) GestureStateManager.fail(handlerTag);
      }, CARD_CHECK_DELAY_MS);
      cardCheckTimer.set(timer);
    },
    onActivate: ({ x, y }) => {
      const card = pressedCard.get();
      pointer.set({ x, y, translationX: 0 });
      draggedCard.set(card);
      if (card) scheduleOnRN(startDrag, card);
    },
    onUpdate: ({ x, y, translationX }) => {
      pointer.set({ x, y, translationX });
    },
    onFinalize: ({ canceled }) => {
      clearTimeout(cardCheckTimer.get());
      const card = draggedCard.get();
      if (!card) return;
      draggedCard.set(null);
      const columnIndex = findColumnIndex(layout, scrollOffset.get(), pointer.get());
      scheduleOnRN(dropCard, card, canceled ? null : columnIndex);
    },
  });

  useAnimatedReaction(
    () => (draggedCard.get() ? findColumnIndex(layout, scrollOffset.get(), pointer.get()) : null),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setHoveredIndex, index);
    },
  );

  const targetStep = previewCard && findTargetStep(previewCard, hoveredIndex);
  return {
    gesture,
    scrollViewRef,
    handleScroll,
    pressedCard,
    draggedCard,
    pointer,
    previewCard,
    targetStep,
  };
}
