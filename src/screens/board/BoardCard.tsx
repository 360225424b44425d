import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { TextButton } from '../../components/ui/TextButton';
import type { Enrollment } from '../../db/tables';
import { formatFullName } from '../../domain/names';
import { hrefs } from '../../navigation/hrefs';
import { DISABLED_OPACITY, radii, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { CardContent, type CardContentProps } from './CardContent';
import type { TouchedCard } from './useCardDrag';

export interface BoardCardProps extends CardContentProps {
  isDragged: boolean;
  pressedCard: SharedValue<TouchedCard | null>;
  onMove: (enrollment: Enrollment) => void;
}

export const BoardCard = memo(function BoardCard(props: BoardCardProps) {
  const { enrollment, step, isDragged, pressedCard, onMove } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.container, isDragged && styles.dragged]}>
      <PressableSurface
        // With the card as the touch target, `locationX` and `locationY` are relative to it.
        pointerEvents="box-only"
        onPressIn={({ nativeEvent: { locationX, locationY } }) =>
          pressedCard.set({ enrollment, step, locationX, locationY })
        }
        onPressOut={() => pressedCard.set(null)}
        onPress={() => {
          if (!isDragged) router.navigate(hrefs.person(enrollment.personId));
        }}
        style={styles.card}
      >
        <CardContent enrollment={enrollment} step={step} />
      </PressableSurface>
      <TextButton
        label={t('actions.moveTo')}
        accessibilityHint={formatFullName(enrollment.person)}
        onPress={() => onMove(enrollment)}
        style={styles.moveButton}
      />
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  container: { marginHorizontal: spacing.xs, marginBottom: spacing.sm },
  dragged: { opacity: DISABLED_OPACITY },
  card: { borderRadius: radii.md, backgroundColor: colors.field },
  moveButton: { position: 'absolute', right: 0, bottom: 0, maxWidth: '55%' },
}));
