import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { darkColors, lightColors } from '../../theme/colors';

/** The app's icon, as in assets/icon.svg: two people side by side. */
export function Logo({ size = 72 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={lightColors.accent} />
      <G fill={lightColors.background}>
        <Circle cx={37} cy={30} r={8.5} />
        <Path d="M24 77V59a16 16 0 0 1 16-16h8v34z" />
      </G>
      <G fill={darkColors.accent}>
        <Circle cx={63} cy={38} r={8} />
        <Path d="M76 77V66a16 16 0 0 0-16-16h-8v27z" />
      </G>
    </Svg>
  );
}
