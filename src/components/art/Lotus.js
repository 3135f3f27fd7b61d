import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { LOTUS } from '../../theme/artwork.js';
import { colors } from '../../theme/colors.js';

export const Lotus = memo(function Lotus({
  width,
  strokeColor = colors.accent,
  fillColor = colors.accentTint,
}) {
  return (
    <Svg width={width} height={width / LOTUS.aspectRatio} viewBox={LOTUS.viewBox} aria-hidden>
      {LOTUS.petalPaths.map((path) => (
        <Path
          key={path}
          d={path}
          fill={fillColor}
          stroke={strokeColor}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
