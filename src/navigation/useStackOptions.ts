import { useTheme } from '../theme/useTheme';

export function useStackOptions(): {
  headerShown: false;
  contentStyle: { backgroundColor: string };
} {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
