import { isAdmin } from '@tonnebook/shared/permissions';
import type { IsoDate } from '@tonnebook/shared/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import Notice from '../ui/Notice';
import type { PolicyTarget } from './PolicySheet';

type Props = {
  trader: Pick<PolicyTarget, 'traderId' | 'traderName'>;
  contractDate: IsoDate;
  onSetRate(target: PolicyTarget): void;
};

export default function NoRateNotice({ trader, contractDate, onSetRate }: Props): ReactElement {
  const { t } = useTranslation();
  const { traderId, traderName } = trader;
  const message = t('reports.commission.noRateNotice', { name: traderName, contractDate });
  if (!isAdmin(useSession().member))
    return <Notice message={`${message} ${t('reports.commission.askAdmin')}`} />;
  return (
    <Notice
      message={message}
      action={{
        label: t('reports.commission.setRate'),
        onPress: () => onSetRate({ traderId, traderName, defaultDate: contractDate }),
      }}
    />
  );
}
