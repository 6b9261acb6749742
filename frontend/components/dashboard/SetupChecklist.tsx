import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { combineQueryStates } from '../../hooks/data/queryState';
import { useRecords } from '../../hooks/data/useRecords';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

/** For the Admin of a new company. It disappears once every step is done. */
export default function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation();
  const { tenant } = useSession();
  const samples = combineQueryStates({
    prices: useRecords({ collection: 'priceQuotes' }, { pageSize: 1 }),
    invitations: useRecords({ collection: 'invitations' }, { pageSize: 1 }),
    members: useRecords({ collection: 'members' }, { pageSize: 2 }),
    policies: useRecords({ collection: 'commissionPolicies' }, { pageSize: 1 }),
  }).data;
  if (!samples) return null;

  const steps = [
    {
      name: 'prices',
      href: '/prices/enter',
      icon: 'trending-up-outline',
      isDone: samples.prices.length > 0,
    },
    {
      name: 'branding',
      href: '/branding',
      icon: 'color-palette-outline',
      isDone: Boolean(tenant.logoUrl ?? tenant.branding.address),
    },
    {
      name: 'team',
      href: '/users',
      icon: 'people-outline',
      isDone: samples.invitations.length > 0 || samples.members.length > 1,
    },
    {
      name: 'policies',
      href: '/commission-policies',
      icon: 'wallet-outline',
      isDone: samples.policies.length > 0,
    },
  ] as const;
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <>
      <Row isSpread isWrapping>
        <AppText role="heading" variant="subheading">
          {t('dashboard.checklist.title')}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('dashboard.checklist.progress', { doneCount, totalCount: steps.length })}
        </AppText>
      </Row>
      <RowGroup>
        {steps.map(({ name, href, icon, isDone }) => (
          <ListRow
            key={name}
            title={t(`dashboard.checklist.${name}.title`)}
            subtitle={t(`dashboard.checklist.${name}.subtitle`)}
            leading={
              <IconCircle
                icon={isDone ? 'checkmark' : icon}
                tone={isDone ? 'primary' : 'neutral'}
              />
            }
            trailing={isDone && <Badge label={t('common.done')} tone="primary" />}
            onPress={() => router.push(href)}
          />
        ))}
      </RowGroup>
    </>
  );
}
