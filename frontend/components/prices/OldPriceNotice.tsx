import { countDaysBetween } from '@tonnebook/shared/dates';
import { isAdmin } from '@tonnebook/shared/permissions';
import { isOldPrice } from '@tonnebook/shared/pricing';
import type { IsoDate } from '@tonnebook/shared/values';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useToday } from '../../hooks/useClock';
import Notice from '../ui/Notice';

type Props = { priceDate: IsoDate };

/** Renders nothing for a recent `priceDate`. */
export default function OldPriceNotice({ priceDate }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { member } = useSession();
  const today = useToday();
  if (!isOldPrice(priceDate, today)) return null;
  const action = { label: t('prices.update'), onPress: () => router.push('/prices/enter') };
  return (
    <Notice
      icon="time-outline"
      message={t('prices.oldNotice', { count: countDaysBetween(priceDate, today) })}
      action={isAdmin(member) ? action : undefined}
    />
  );
}
