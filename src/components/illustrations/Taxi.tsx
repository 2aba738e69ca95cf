import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';

const PAINT = {
  body: '#FFFFFF',
  glass: '#2563EB',
  trim: '#152D5E',
  lamp: '#FBBF24',
  rearLamp: '#EF4444',
  tyre: '#0F172A',
  hub: '#CBD5E1',
};

/** A taxi in a box of 210 × 88, for use inside an <Svg>. */
export function Taxi({transform}: {transform?: string}) {
  return (
    <G transform={transform}>
      <Ellipse
        cx={105}
        cy={81}
        rx={104}
        ry={6}
        fill={PAINT.trim}
        opacity={0.16}
      />
      <Rect x={86} y={0} width={32} height={11} rx={4} fill={PAINT.lamp} />
      <Path
        d="M8 52q0-12 13-14l25-4 17-17q7-7 17-7h40q10 0 17 7l18 17 34 5q16 3 16 17v6q0 9-9 9H17q-9 0-9-9z"
        fill={PAINT.body}
      />
      <Path d="M8 58h197v4q0 9-9 9H17q-9 0-9-9z" fill={PAINT.trim} />
      <Path
        d="M56 35l13-14q4-4 11-4h18v18zM104 17h15q7 0 12 5l13 13h-40z"
        fill={PAINT.glass}
      />
      <Rect x={190} y={45} width={14} height={6} rx={3} fill={PAINT.lamp} />
      <Rect x={7} y={45} width={10} height={6} rx={3} fill={PAINT.rearLamp} />
      {[51, 160].map(x => (
        <G key={x}>
          <Circle cx={x} cy={68} r={15} fill={PAINT.tyre} />
          <Circle cx={x} cy={68} r={7} fill={PAINT.hub} />
        </G>
      ))}
    </G>
  );
}
