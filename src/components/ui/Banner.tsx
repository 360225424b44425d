import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONES, type Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Flex } from './Flex';
import { Icon, type IconSource } from './Icon';
import { InfoIcon, WarningCircleIcon } from './icons';
import type { LabelledAction } from './option';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconSource;
  action?: LabelledAction;
}

export function Banner({ message, tone = 'neutral', icon, action }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isError = tone === 'danger';
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Flex row gap="sm" align="flex-start">
        <Icon
          source={icon ?? (isError ? WarningCircleIcon : InfoIcon)}
          size="sm"
          color={foreground}
        />
        <Text variant="label" color={foreground} role={isError ? 'alert' : undefined}>
          {message}
        </Text>
      </Flex>
      {action && <TextButton {...action} color={foreground} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.md },
  action: { alignSelf: 'flex-end', marginBottom: -spacing.sm },
});
