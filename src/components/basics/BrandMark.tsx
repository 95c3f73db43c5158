import Svg, { Path } from 'react-native-svg';
import { BRAND, MARK } from '@/constants/brand';

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={MARK.strokes} stroke={BRAND.ink} strokeWidth={MARK.strokeWidth} strokeLinecap="round" />
      <Path d={MARK.noteHead} fill={BRAND.ink} />
    </Svg>
  );
}
