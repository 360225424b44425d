import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { durationsMs, radii } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import type { Pointer } from './boardLayout';
import { CardContent } from './CardContent';
import type { TouchedCard } from './useCardDrag';

interface DragPreviewProps {
  card: TouchedCard;
  width: number;
  pointer: SharedValue<Pointer>;
  draggedCard: SharedValue<TouchedCard | null>;
}

/** The copy of a card that follows the finger, above the columns, and fades out on release. */
export function DragPreview({ card, width, pointer, draggedCard }: DragPreviewProps) {
  const styles = useStyles();
  const { locationX, locationY } = card;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - locationX },
      { translateY: pointer.get().y - locationY },
      { rotate: '-2deg' },
    ],
  }));
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(draggedCard.get() ? 1 : 0, { duration: durationsMs.release }),
  }));
  return (
    <Animated.View
      aria-hidden
      pointerEvents="none"
      style={[styles.card, { width }, positionStyle, opacityStyle]}
    >
      <CardContent enrollment={card.enrollment} step={card.step} />
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.field,
    boxShadow: `0 8px 24px -8px ${colors.scrim}`,
  },
}));
