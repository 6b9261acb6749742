import {
  getPeriod,
  getPeriodDates,
  PERIOD_UNITS,
  shiftPeriod,
  type PeriodUnit,
} from '@tonnebook/shared/dashboard/periods';
import { isManager } from '@tonnebook/shared/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useToday } from '../../hooks/useClock';
import { useMembers } from '../../hooks/useMembers';
import { useSheetState } from '../../hooks/useSheetState';
import Column from '../ui/Column';
import IconButton from '../ui/IconButton';
import PickerSheet from '../ui/PickerSheet';
import PillGroup from '../ui/PillGroup';
import Row from '../ui/Row';
import Stepper from '../ui/Stepper';
import { formatPeriod } from './formatPeriod';

export interface DashboardSelection {
  unit: PeriodUnit;
  /** 0 is the current period and −1 the one before. */
  periodOffset: number;
  traderId?: string;
}

type Props = { selection: DashboardSelection; onChange(selection: DashboardSelection): void };

export default function DashboardFilters({ selection, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const today = useToday();
  const traderSheet = useSheetState();
  const members = useMembers().data ?? [];
  const { unit, periodOffset, traderId } = selection;
  const period = shiftPeriod(getPeriod(unit, today), periodOffset);

  return (
    <>
      <Row gap="lg">
        <Column isFlexible>
          <PillGroup
            options={PERIOD_UNITS.map((value) => ({
              value,
              label: t(`dashboard.period.${value}`),
            }))}
            value={unit}
            onChange={(value) => onChange({ traderId, unit: value, periodOffset: 0 })}
          />
        </Column>
        {isManager(member) && (
          <IconButton
            icon="options-outline"
            label={t('dashboard.scope.filter')}
            hasIndicator={traderId !== undefined}
            onPress={traderSheet.open}
          />
        )}
      </Row>
      <Stepper
        valueText={formatPeriod(period)}
        previous={{
          label: t('dashboard.period.previous'),
          onPress: () => onChange({ ...selection, periodOffset: periodOffset - 1 }),
        }}
        next={{
          label: t('dashboard.period.next'),
          isDisabled: getPeriodDates(period).endDate > today,
          onPress: () => onChange({ ...selection, periodOffset: periodOffset + 1 }),
        }}
      />
      {traderSheet.isOpen && (
        <PickerSheet
          title={t('dashboard.scope.title')}
          options={[
            { value: '', label: t('dashboard.scope.everyone') },
            ...members.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          selectedValues={[traderId ?? '']}
          onSelect={(value) => onChange({ ...selection, traderId: value || undefined })}
          onClose={traderSheet.close}
        />
      )}
    </>
  );
}
