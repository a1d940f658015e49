import React from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '../constants';
import { LOGO } from '../constants/logo.config';
import { useColors } from '../hooks';

interface BellMarkProps {
  size: number;
  color: ColorToken;
}

/** The bell of the Deskbell logo. */
export const BellMark: React.FC<BellMarkProps> = ({ size, color }) => {
  const fill = useColors()[color];
  return (
    <Svg width={size} height={size} viewBox="0 0 1024 1024">
      {LOGO.FILLED_PATHS.map(path => (
        <Path key={path} fill={fill} fillRule="evenodd" d={path} />
      ))}
      <Path
        fill="none"
        stroke={fill}
        strokeOpacity={LOGO.STROKE_OPACITY}
        strokeWidth={LOGO.STROKE_WIDTH}
        strokeLinecap="round"
        d={LOGO.STROKED_PATH}
      />
    </Svg>
  );
};
