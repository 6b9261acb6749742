import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';
import { LIGHT_THEME } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import ListRow from './ListRow';

// react-native-web has a separate property for the thumb of a switch that is on.
const THUMB_COLORS = { thumbColor: LIGHT_THEME.sheet, activeThumbColor: LIGHT_THEME.sheet };

type Props = {
  label: string;
  description?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
};

export default function SwitchRow({
  label,
  description,
  leading,
  value,
  onChange,
  isDisabled,
}: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={description}
      leading={leading}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          {...THUMB_COLORS}
          trackColor={{ true: tones.primary.fill, false: LIGHT_THEME.tones.neutral.fill }}
        />
      }
    />
  );
}
