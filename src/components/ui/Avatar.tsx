import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../domain/names';
import { radii } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  photoUri?: string | null;
  size?: number;
}

export function Avatar({ name, photoUri, size = 48 }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {photoUri && (
        <Image
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfacePressed,
  },
}));
