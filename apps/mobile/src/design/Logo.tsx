import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const PIN_PATH =
  'M24 3C14.6 3 7 10.6 7 20C7 30.5 18.2 40.6 22.4 44.1A2.5 2.5 0 0 0 25.6 44.1C29.8 40.6 41 30.5 41 20C41 10.6 33.4 3 24 3Z';
const QUOTATION_MARK_PATH =
  'M14.3 22.5C14.3 17.6 16.6 14.2 20.6 12.8L21.6 14.8C19.9 15.7 18.9 16.8 18.5 18.3A4.2 4.2 0 1 1 14.3 22.5Z' +
  'M25.3 22.5C25.3 17.6 27.6 14.2 31.6 12.8L32.6 14.8C30.9 15.7 29.9 16.8 29.5 18.3A4.2 4.2 0 1 1 25.3 22.5Z';

interface LogoProps {
  size: number;
  color: string;
}

export function Logo({ size, color }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Path d={PIN_PATH + QUOTATION_MARK_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
