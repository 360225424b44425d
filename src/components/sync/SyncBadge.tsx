import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hrefs } from '../../navigation/hrefs';
import { TONES } from '../../theme/colors';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { PressableSurface } from '../ui/PressableSurface';
import { Text } from '../ui/Text';
import { useSyncBadge } from './useSyncBadge';

export function SyncBadge() {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const { icon, tone, label } = useSyncBadge();
  const { foreground, background } = TONES[tone];
  return (
    <PressableSurface
      accessibilityHint={t('badgeHint')}
      onPress={() => router.navigate(hrefs.sync)}
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      <Icon source={icon} size="sm" color={foreground} />
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
  },
});
