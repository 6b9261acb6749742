import type { RecordLink } from '@tonnebook/shared/records/base';
import type { ActivityEvent } from '@tonnebook/shared/records/crm';
import { STATUS_TONES } from '../../constants/statusTones';
import type { Tone } from '../../constants/theme';
import { i18n } from '../../services/i18n';
import type { IconName } from '../ui/Icon';

export interface EntryAppearance {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Precedes the author and date. */
  caption?: string;
  link?: RecordLink;
}

export function getActivityAppearance(
  event: ActivityEvent,
  getMemberName: (memberId: string) => string,
): EntryAppearance {
  switch (event.kind) {
    case 'status':
      return {
        icon: 'flag-outline',
        tone: STATUS_TONES[event.status],
        title: i18n.t('crm.leads.statusChanged', {
          status: i18n.t(`common.status.${event.status}`),
        }),
        caption: event.lostReason,
      };
    case 'converted':
      return { icon: 'business-outline', tone: 'primary', title: i18n.t('crm.timeline.converted') };
    case 'reassigned':
      return {
        icon: 'swap-horizontal-outline',
        tone: 'neutral',
        title: i18n.t('crm.timeline.reassigned', { name: getMemberName(event.ownerId) }),
      };
    case 'email':
      return {
        icon: 'mail-outline',
        tone: event.status === 'Failed' ? 'danger' : 'violet',
        title: event.subject,
        caption: i18n.t(`crm.timeline.email.${event.status}`),
      };
    case 'quotation':
      return {
        icon: 'pricetag-outline',
        tone: 'copper',
        title: event.number,
        caption: i18n.t(`crm.timeline.quotation.${event.status}`),
        link: { collection: 'quotations', id: event.quotationId },
      };
    case 'task':
      return {
        icon: 'checkmark',
        tone: 'primary',
        title: event.title,
        caption: i18n.t('crm.tasks.completed'),
      };
  }
}
