import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

interface StickAndBallProps {
  size: number;
  stickColor: string;
  ballColor: string;
}

/** The drawing in the logo, which is also the icon of a match. */
export function StickAndBall({ size, stickColor, ballColor }: StickAndBallProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path
        d="M19 11 L29.5 45 C31.5 51.5 42 52 44 44"
        stroke={stickColor}
        strokeWidth={7}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={44} cy={27} r={5.5} fill={ballColor} />
    </Svg>
  );
}
