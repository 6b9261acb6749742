import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { useTheme } from '../../contexts/ThemeContext';
import { getForegroundColor, type ForegroundColor } from './foregroundColor';

export type IconName = IoniconsIconName;

type Props = { name: IconName; size?: number; color?: ForegroundColor };

export default function Icon({ name, size = 20, color = 'text' }: Props): ReactElement {
  return (
    <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(useTheme(), color)} />
  );
}
