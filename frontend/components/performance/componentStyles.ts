import type { ScoreComponent } from '@tonnebook/shared/performance/weights';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../ui/Icon';

export const COMPONENT_STYLES: Record<ScoreComponent, { icon: IconName; tone: Tone }> = {
  wonValue: { icon: 'trophy-outline', tone: 'primary' },
  conversion: { icon: 'funnel-outline', tone: 'violet' },
  tasksOnTime: { icon: 'checkbox-outline', tone: 'warning' },
  collections: { icon: 'cash-outline', tone: 'info' },
};
