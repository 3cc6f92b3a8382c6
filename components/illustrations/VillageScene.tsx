import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

/** Sunrise over a swept village lane. Fills its parent, cropping the sky first. */
export function VillageScene(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 360" preserveAspectRatio="xMidYMax slice" aria-hidden>
      <Rect width={360} height={360} fill="#E8F5E9" />
      <Circle cx={180} cy={190} r={108} fill="#FFF3CF" />
      <Circle cx={180} cy={190} r={70} fill="#FFD25E" />
      <Path d="M26 128a13 13 0 0 1 16-15a19 19 0 0 1 36 3a9 9 0 0 1 8 12z" fill="#FFFFFF" />
      <Path d="M268 112q7-8 13 0q6-8 13 0M296 94q5-6 10 0q5-6 10 0" fill="none" stroke="#5A8F68" strokeWidth={2} />
      <Path d="M0 222q58-42 124 4t236-28v162H0z" fill="#BFE0C6" />
      <Path d="M0 276q180-34 360 0v84H0z" fill="#8CC898" />
      <Path d="M166 274q2 52-48 86h146q-66-34-68-86z" fill="#F6E7C6" />
      <Rect x={62} y={246} width={54} height={38} fill="#F2DBB0" />
      <Path d="M52 250l37-36l37 36z" fill="#AE753F" />
      <Rect x={81} y={260} width={16} height={24} rx={2} fill="#7A5230" />
      <Rect x={132} y={210} width={100} height={66} fill="#FFFFFF" />
      <Path d="M124 214l19-32h78l19 32z" fill="#D9773B" />
      <Path
        d="M170 276v-30a12 12 0 0 1 24 0v30zM143 250v-13a8 8 0 0 1 16 0v13zM205 250v-13a8 8 0 0 1 16 0v13z"
        fill="#1565C0"
      />
      <Bin x={246} color="#1F7A3A" />
      <Bin x={272} color="#1565C0" />
      <Tree transform="translate(24 298) scale(0.8)" />
      <Tree transform="translate(324 292)" />
    </Svg>
  );
}

function Bin({ x, color }: { x: number; color: string }): ReactElement {
  return <Path d={`M${x} 262h22v5h-22zM${x + 2} 269h18l-2 24h-14z`} fill={color} />;
}

function Tree({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Rect x={-4} y={-60} width={8} height={60} fill="#7A5230" />
      <Circle cx={-21} cy={-68} r={27} fill="#2F8C49" />
      <Circle cx={21} cy={-70} r={28} fill="#1F7A3A" />
      <Circle cx={0} cy={-96} r={30} fill="#45A05E" />
    </G>
  );
}
