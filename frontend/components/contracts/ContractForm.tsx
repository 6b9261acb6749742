import type { ContractSource } from '@tonnebook/shared/deals/contractInput';
import { applyAgreedPricing } from '@tonnebook/shared/deals/contractValues';
import { isManager } from '@tonnebook/shared/permissions';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import type { Submission } from '../../hooks/forms/useDraftForm';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useBuyer } from '../../hooks/useBuyers';
import { useFutureDateConfirmation } from '../../hooks/useFutureDateConfirmation';
import { useMarketData } from '../../hooks/useMarketData';
import { joinTextParts } from '../../services/deals/contractText';
import {
  buildCommandWrite,
  type WriteRequest,
  type WriteTarget,
} from '../../services/writeQueue/writeRequests';
import { goBack } from '../../utils/navigation';
import BuyerField from '../customers/BuyerField';
import DateField from '../form/DateField';
import FieldRow from '../form/FieldRow';
import FormScreen from '../form/FormScreen';
import MemberField from '../form/MemberField';
import { CURRENCY_OPTIONS } from '../form/referenceOptions';
import SelectField from '../form/SelectField';
import LineEditor from '../trade/LineEditor';
import LinesTotal from '../trade/LinesTotal';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import CollapsibleTerms from './CollapsibleTerms';
import { contractFormSchema, getRetainedRate, type ContractFormValues } from './contractFormValues';
import ContractRateField from './ContractRateField';
import ContractTermsFields from './ContractTermsFields';
import KycWarning from './KycWarning';
import QuotedLines from './QuotedLines';

type Props = {
  defaultValues: ContractFormValues;
  /** The accepted quotation that a new contract comes from. */
  quotation?: Quotation;
  /** The contract to edit. Without it, the form creates one. */
  contract?: Contract;
};

export default function ContractForm({ defaultValues, quotation, contract }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const confirmFutureDate = useFutureDateConfirmation();
  const title = t(contract ? 'contracts.form.editTitle' : 'contracts.form.newTitle');

  async function buildWrite({
    values,
    newRecordId,
    version,
  }: Submission<ContractFormValues>): Promise<WriteRequest> {
    await confirmFutureDate(values.contractDate);
    const contractId = contract?.id ?? newRecordId;
    const input = {
      contractId,
      contract: { ...values, fxToBase: values.fxToBase || getRetainedRate(contract, values) },
    };
    const source: ContractSource = quotation
      ? { collection: 'quotations', id: quotation.id }
      : { collection: buyer?.type === 'Lead' ? 'leads' : 'customers', id: values.buyerId };
    const target: WriteTarget = {
      collection: 'contracts',
      recordId: contractId,
      label: joinTextParts([title, contract?.number ?? quotation?.buyerName ?? buyer?.company]),
      parentIds: [source.id],
    };
    return contract
      ? buildCommandWrite(target, 'updateContract', { ...input, version })
      : buildCommandWrite(target, 'createContract', { ...input, source });
  }

  const form = useQueuedForm({
    draftKey: `contract:${(contract ?? quotation)?.id ?? `new:${defaultValues.buyerId}`}`,
    schema: contractFormSchema,
    defaultValues,
    version: contract?.version,
    errorFields: {
      'contract-rate-required': 'fxToBase',
      'rate-override-denied': 'fxToBase',
      'contract-trader-inactive': 'traderId',
    },
    buildWrite,
    successMessage: t('contracts.form.saved'),
    onSaved: ({ isQueued, recordId }) =>
      isQueued || contract ? goBack() : router.replace(`/contracts/${recordId}`),
  });
  const { control, methods } = form;
  const [buyerId, currency, contractDate] = useWatch({
    control,
    name: ['buyerId', 'currency', 'contractDate'],
  });
  const buyer = useBuyer(buyerId);
  const currentMarket = useMarketData(currency, contractDate);
  const market = { ...currentMarket, ...applyAgreedPricing(currentMarket, contract ?? quotation) };

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t(contract ? 'contracts.form.save' : 'contracts.form.create')}
      summary={<LinesTotal methods={methods} market={market} />}
    >
      {quotation ? (
        <RowGroup>
          <ListRow
            leading={<IconCircle icon="document-text-outline" tone="primary" />}
            title={quotation.buyerName}
            subtitle={t('contracts.form.fromQuotation', { number: quotation.number })}
          />
        </RowGroup>
      ) : (
        <BuyerField
          control={control}
          name="buyerId"
          label={t('contracts.form.buyer')}
          isDisabled={contract !== undefined}
        />
      )}
      <KycWarning buyerId={buyerId} isLead={buyer?.type === 'Lead'} />
      <FieldRow>
        <DateField control={control} name="contractDate" label={t('contracts.form.contractDate')} />
        <SelectField
          control={control}
          name="currency"
          label={t('common.currency')}
          options={CURRENCY_OPTIONS}
          pickerName="currency"
          onPicked={() => methods.setValue('fxToBase', '')}
        />
      </FieldRow>
      <ContractRateField control={control} contract={contract} />
      <QuotedLines
        quotation={quotation}
        mayDiffer={currency !== quotation?.currency || form.discardRestoredDraft !== undefined}
      >
        <LineEditor methods={methods} market={market} />
      </QuotedLines>
      {isManager(member) && (
        <MemberField
          control={control}
          name="traderId"
          label={t('contracts.trader')}
          placeholder={t('contracts.form.buyerOwner')}
        />
      )}
      <CollapsibleTerms control={control}>
        <ContractTermsFields control={control} />
      </CollapsibleTerms>
    </FormScreen>
  );
}
