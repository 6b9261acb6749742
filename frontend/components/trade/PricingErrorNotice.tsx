import { hasErrorCode } from '@tonnebook/shared/errors';
import { isAdmin } from '@tonnebook/shared/permissions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { getErrorMessage } from '../../services/errorMessages';
import Notice from '../ui/Notice';

const ADMIN_LINKS = [
  { code: 'lme-price-missing', labelKey: 'trade.enterPrices', path: '/prices/enter' },
  { code: 'usd-rate-missing', labelKey: 'trade.enterRate', path: '/exchange-rates' },
] as const;

type Props = { error: unknown; onNavigate?(): void };

/** Says why a line has no price, and takes an Admin to the screen that supplies it. */
export default function PricingErrorNotice({ error, onNavigate }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const link = ADMIN_LINKS.find(({ code }) => isAdmin(member) && hasErrorCode(error, code));
  const action = link && {
    label: t(link.labelKey),
    onPress(): void {
      onNavigate?.();
      router.push(link.path);
    },
  };
  return <Notice tone="danger" message={getErrorMessage(error)} action={action} />;
}
