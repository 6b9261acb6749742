import { convertToQuotationInput } from '@tonnebook/shared/quotations';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import StackScreen from '../../../../components/layout/StackScreen';
import QuotationForm from '../../../../components/quotations/QuotationForm';
import EmptyState from '../../../../components/ui/EmptyState';

export default function EditQuotationScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('quotations.editQuotation');
  return (
    <RouteRecordScreen collection="quotations" title={title}>
      {(quotation) =>
        quotation.status === 'Draft' ? (
          <QuotationForm
            draftKey={`quotation:${quotation.id}`}
            defaultValues={convertToQuotationInput(quotation)}
            quotation={quotation}
          />
        ) : (
          <StackScreen title={title}>
            <EmptyState
              icon="lock-closed-outline"
              title={t('quotations.notEditable')}
              message={t('errors.quotation-not-draft', { number: quotation.number })}
              action={{
                label: t('quotations.duplicate'),
                onPress: () => router.replace(`/quotations/new?duplicateId=${quotation.id}`),
              }}
            />
          </StackScreen>
        )
      }
    </RouteRecordScreen>
  );
}
