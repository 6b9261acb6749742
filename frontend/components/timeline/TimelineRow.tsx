import type { Instant } from '@tonnebook/shared/values';
import type { ReactElement } from 'react';
import { useCurrentMinute } from '../../hooks/useClock';
import { formatRelativeDay } from '../../services/relativeDates';
import { openRecord } from '../../utils/navigation';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import type { EntryAppearance } from './entryAppearance';

type Props = EntryAppearance & { authorName?: string; createdAt: Instant; onPress?(): void };

export default function TimelineRow({
  icon,
  tone,
  title,
  caption,
  link,
  authorName,
  createdAt,
  onPress,
}: Props): ReactElement {
  const day = formatRelativeDay(createdAt, useCurrentMinute());
  return (
    <ListRow
      title={title}
      subtitle={[caption, authorName, day].filter(Boolean).join(' · ')}
      leading={<IconCircle icon={icon} tone={tone} size={36} />}
      onPress={link ? () => openRecord(link) : onPress}
    />
  );
}
