import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Drawing } from '../utils/drawing/drawing';

/** Lines drawn to scale would fade away in a thumbnail. */
const THINNEST_LINE_DP = 0.3;

interface Props {
  drawing: Drawing;
  width: number;
  height: number;
  /** What the drawing shows, for people who cannot see it. */
  label: string;
}

/** Fits a drawing in width × height, centred and standing on the bottom edge. */
export const DrawingView = memo(function DrawingView({
  drawing,
  width,
  height,
  label,
}: Props): ReactElement {
  const scale = Math.min(width / drawing.width, height / drawing.height);
  return (
    <View accessible role="img" aria-label={label} style={{ width, height }}>
      {scale > 0 && (
        <Svg
          width={width}
          height={height}
          viewBox={`0 0 ${drawing.width} ${drawing.height}`}
          preserveAspectRatio="xMidYMax meet"
        >
          {drawing.paths.map(({ d, fill, stroke, strokeWidth }, index) => (
            <Path
              key={index}
              d={d}
              fill={fill}
              stroke={stroke}
              strokeWidth={strokeWidth && Math.max(strokeWidth, THINNEST_LINE_DP / scale)}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      )}
    </View>
  );
});
