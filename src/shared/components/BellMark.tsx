import React from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '../constants';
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
      <Path fill={fill} d="M458 186h108a28 28 0 0 1 0 56h-30v62h-48v-62h-30a28 28 0 0 1 0-56z" />
      <Path
        fill={fill}
        fillRule="evenodd"
        d="M512 288c164 0 292 130 292 296v50q0 18-18 18H238q-18 0-18-18v-50c0-166 128-296 292-296zM388 474a40 40 0 1 0 0 80a40 40 0 1 0 0-80zM512 474a40 40 0 1 0 0 80a40 40 0 1 0 0-80zM636 474a40 40 0 1 0 0 80a40 40 0 1 0 0-80z"
      />
      <Path
        fill={fill}
        d="M200 682h624a35 35 0 0 1 0 70H474L318 861c-15 10-33-3-28-20l24-89H200a35 35 0 0 1 0-70z"
      />
      <Path
        fill="none"
        stroke={fill}
        strokeOpacity={0.7}
        strokeWidth={34}
        strokeLinecap="round"
        d="M716 262q64 40 104 104M308 262q-64 40-104 104"
      />
    </Svg>
  );
};
