import { quotationInputSchema, type QuotationInput } from '@tonnebook/shared/quotations';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Submission } from '../../hooks/forms/useDraftForm';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useBuyer } from '../../hooks/useBuyers';
import { useIsOnline } from '../../hooks/useConnection';
import { useMarketData } from '../../hooks/useMarketData';
import {
  buildCommandWrite,
  type WriteRequest,
  type WriteTarget,
} from '../../services/writeQueue/writeRequests';
import { goBack } from '../../utils/navigation';
import BuyerField from '../customers/BuyerField';
import FieldRow from '../form/FieldRow';
import FormScreen from '../form/FormScreen';
import TextField from '../form/TextField';
import OverflowMenu from '../layout/OverflowMenu';
import IncotermField from '../trade/IncotermField';
import LineEditor from '../trade/LineEditor';
import LinesTotal from '../trade/LinesTotal';
import PortField from '../trade/PortField';
import CurrencyRow from './CurrencyRow';
import ValidityAndPaymentFields from './ValidityAndPaymentFields';

type Props = {
  draftKey: string;
  defaultValues: QuotationInput;
  /** The Draft to edit. Without it, the form creates a quotation. */
  quotation?: Quotation;
};

export default function QuotationForm({ draftKey, defaultValues, quotation }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shouldOpenPdfRef = useRef(true);
  const title = t(quotation ? 'quotations.editQuotation' : 'quotations.newQuotation');

  function buildWrite({ values, newRecordId, version }: Submission<QuotationInput>): WriteRequest {
    const quotationId = quotation?.id ?? newRecordId;
    const target: WriteTarget = {
      collection: 'quotations',
      recordId: quotationId,
      label: [title, buyer?.company].filter(Boolean).join(' · '),
      parentIds: [values.buyerId],
    };
    return quotation
      ? buildCommandWrite(target, 'updateQuotation', { ...values, quotationId, version })
      : buildCommandWrite(target, 'createQuotation', { ...values, quotationId });
  }

  function openSavedQuotation(quotationId: string): void {
    if (quotation) goBack();
    else router.replace(`/quotations/${quotationId}`);
    if (shouldOpenPdfRef.current) router.push(`/quotations/${quotationId}/pdf`);
  }

  const form = useQueuedForm({
    draftKey,
    schema: quotationInputSchema,
    defaultValues,
    version: quotation?.version,
    errorFields: { 'validity-in-past': 'validUntil' },
    buildWrite,
    successMessage: t('quotations.saved'),
    onSaved: ({ isQueued, recordId }) => (isQueued ? goBack() : openSavedQuotation(recordId)),
  });
  const { control, methods } = form;
  const [buyerId, currency] = useWatch({ control, name: ['buyerId', 'currency'] });
  const buyer = useBuyer(buyerId);
  const market = useMarketData(currency);

  async function saveDraft(): Promise<void> {
    shouldOpenPdfRef.current = false;
    await form.submit();
    shouldOpenPdfRef.current = true;
  }

  return (
    <FormScreen
      title={title}
      headerActions={
        <OverflowMenu
          title={title}
          actions={[
            isOnline && {
              label: t('quotations.saveDraft'),
              icon: 'save-outline',
              onPress: saveDraft,
            },
          ]}
        />
      }
      form={form}
      submitLabel={t(isOnline ? 'quotations.previewPdf' : 'quotations.saveDraft')}
      summary={<LinesTotal methods={methods} market={market} />}
    >
      <CurrencyRow control={control} name="currency">
        <BuyerField control={control} name="buyerId" label={t('quotations.fields.buyer')} />
      </CurrencyRow>
      <LineEditor methods={methods} market={market} />
      <FieldRow>
        <IncotermField control={control} name="incoterm" />
        <PortField control={control} name="port" label={t('trade.port')} isOptional />
      </FieldRow>
      <ValidityAndPaymentFields methods={methods} />
      <TextField
        control={control}
        name="notes"
        label={t('quotations.fields.notes')}
        hint={t('quotations.fields.notesHint')}
        multiline
      />
    </FormScreen>
  );
}
