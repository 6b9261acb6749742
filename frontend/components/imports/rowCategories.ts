import type { ImportRow } from '@tonnebook/shared/imports/preview';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../ui/Icon';

export const ROW_CATEGORIES = ['ready', 'warning', 'skipped', 'invalid'] as const;
export type RowCategory = (typeof ROW_CATEGORIES)[number];

export const CATEGORY_STYLES: Record<RowCategory, { icon: IconName; tone: Tone }> = {
  ready: { icon: 'checkmark', tone: 'primary' },
  warning: { icon: 'alert', tone: 'warning' },
  skipped: { icon: 'remove', tone: 'neutral' },
  invalid: { icon: 'close', tone: 'danger' },
};

export function getRowCategory({ status, issues }: ImportRow<unknown>): RowCategory {
  if (status === 'duplicate') return 'skipped';
  return status === 'ready' && issues.length > 0 ? 'warning' : status;
}
