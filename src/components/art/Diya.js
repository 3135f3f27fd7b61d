import Svg, { Path } from 'react-native-svg';
import { DIYA } from '../../theme/artwork.js';
import { colors } from '../../theme/colors.js';

export function Diya({ size, isLit }) {
  return (
    <Svg width={size} height={size} viewBox={DIYA.viewBox} aria-hidden>
      <Path d={DIYA.flamePath} fill={isLit ? colors.accent : 'none'} stroke={colors.accent} strokeWidth={1} />
      <Path d={DIYA.bowlPath} fill={colors.accentText} />
    </Svg>
  );
}
