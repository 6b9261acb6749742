import type { Grade } from '@tonnebook/shared/reference/grades';
import { METAL_SYMBOLS } from '@tonnebook/shared/reference/metals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import PendingBadge from '../offline/PendingBadge';

const CATEGORY_TONES: Record<Grade['category'], Tone> = {
  'non-ferrous': 'copper',
  ferrous: 'info',
  specialty: 'violet',
};

type Props = { grade: Grade; onPress(): void };

export default function GradeRow({ grade, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { code, description, aliases, category, lmeMetal } = grade;
  const aliasText =
    aliases.length > 0 && t('crm.grades.aliasList', { aliases: aliases.join(', ') });
  const tone = CATEGORY_TONES[category];
  return (
    <ListRow
      title={code}
      subtitle={[description, aliasText].filter(Boolean).join('\n')}
      leading={
        lmeMetal ? (
          <IconCircle text={METAL_SYMBOLS[lmeMetal]} tone={tone} />
        ) : (
          <IconCircle icon="layers-outline" tone={tone} />
        )
      }
      trailing={<PendingBadge recordId={code} />}
      onPress={onPress}
    />
  );
}
