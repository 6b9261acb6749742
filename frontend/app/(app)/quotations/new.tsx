import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RecordScreen from '../../../components/data/RecordScreen';
import {
  buildDuplicateInput,
  buildNewQuotationInput,
  quotationParamsSchema,
} from '../../../components/quotations/quotationDefaults';
import QuotationForm from '../../../components/quotations/QuotationForm';
import { useRecord } from '../../../hooks/data/useRecord';
import { useToday } from '../../../hooks/useClock';
import { useGrades } from '../../../hooks/useGrades';

export default function NewQuotationScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const grades = useGrades();
  const params = quotationParamsSchema.parse(useLocalSearchParams());
  const original = useRecord('quotations', params.duplicateId);
  const lead = useRecord('leads', params.leadId);
  const title = t('quotations.newQuotation');
  // Each starting point has its own draft, so input for one buyer never reappears under another.
  const draftKey = ['quotation:new', ...Object.values(params)].filter(Boolean).join(':');

  function renderForm(grade = ''): ReactElement {
    return (
      <QuotationForm
        key={draftKey}
        draftKey={draftKey}
        defaultValues={buildNewQuotationInput({ ...params, grade }, grades, today)}
      />
    );
  }

  if (params.duplicateId) {
    return (
      <RecordScreen key={draftKey} title={title} query={original}>
        {(quotation) => (
          <QuotationForm
            draftKey={draftKey}
            defaultValues={buildDuplicateInput(quotation, today)}
          />
        )}
      </RecordScreen>
    );
  }
  if (!params.leadId) return renderForm(params.grade);
  return (
    <RecordScreen title={title} query={lead}>
      {(loadedLead) => renderForm(params.grade || loadedLead.grades[0])}
    </RecordScreen>
  );
}
