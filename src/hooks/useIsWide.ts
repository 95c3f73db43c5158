import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '@/constants/look';

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
