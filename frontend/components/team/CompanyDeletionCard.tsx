import { DELETION_DELAY_DAYS } from '@tonnebook/shared/team/deletion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetState } from '../../hooks/useSheetState';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Column from '../ui/Column';
import DeleteCompanySheet from './DeleteCompanySheet';
import TitledCard from './TitledCard';

const DELETION_STEPS = ['now', 'delay', 'end'] as const;

export default function CompanyDeletionCard(): ReactElement {
  const { t } = useTranslation();
  const deletionSheet = useSheetState();
  return (
    <TitledCard title={t('team.companyData.deleteTitle')} icon="trash-outline" tone="danger">
      {DELETION_STEPS.map((step) => (
        <Column key={step}>
          <AppText variant="bodyStrong">
            {t(`team.companyData.steps.${step}.title`, { dayCount: DELETION_DELAY_DAYS })}
          </AppText>
          <AppText color="muted">{t(`team.companyData.steps.${step}.message`)}</AppText>
        </Column>
      ))}
      <Button label={t('team.companyData.delete')} variant="danger" onPress={deletionSheet.open} />
      {deletionSheet.isOpen && <DeleteCompanySheet onClose={deletionSheet.close} />}
    </TitledCard>
  );
}
