import { getInitials } from '@tonnebook/shared/format';
import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import IconCircle from './IconCircle';

const AVATAR_TONES: Tone[] = ['primary', 'info', 'violet', 'warning', 'copper'];

type Props = { name: string; size?: number };

export default function Avatar({ name, size }: Props): ReactElement {
  const nameHash = [...name].reduce((hash, character) => hash + character.charCodeAt(0), 0);
  return (
    <IconCircle
      text={getInitials(name)}
      tone={AVATAR_TONES[nameHash % AVATAR_TONES.length]}
      size={size}
    />
  );
}
