import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';
import { LIGHT_THEME } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import ListRow from './ListRow';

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
          thumbColor={LIGHT_THEME.sheet}
          trackColor={{ true: tones.primary.fill, false: LIGHT_THEME.tones.neutral.fill }}
        />
      }
    />
  );
}
