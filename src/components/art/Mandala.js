import Svg, { Path } from 'react-native-svg';
import { MANDALA } from '../../theme/artwork.js';
import { colors } from '../../theme/colors.js';

export function Mandala({ size, opacity, hasCenter = true, color = colors.accent }) {
  return (
    <Svg width={size} height={size} viewBox={MANDALA.viewBox} aria-hidden>
      <Path
        d={hasCenter ? MANDALA.outerPath + MANDALA.centerPath : MANDALA.outerPath}
        fill="none"
        stroke={color}
        strokeOpacity={opacity}
        strokeWidth={220 / size}
      />
    </Svg>
  );
}
