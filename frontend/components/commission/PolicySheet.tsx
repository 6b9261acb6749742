import { policyTermsSchema } from '@tonnebook/shared/commission/schemas';
import { assertPolicyDateAvailable } from '@tonnebook/shared/commission/calculation';
import { formatPercent } from '@tonnebook/shared/format';
import type { CommissionPolicy, PolicyTerms } from '@tonnebook/shared/records/commission';
import type { IsoDate } from '@tonnebook/shared/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExecuteCommand } from '../../hooks/data/useExecuteCommand';
import { useDraftForm } from '../../hooks/forms/useDraftForm';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { usePolicies } from '../../hooks/useCommission';
import { requestConfirmation } from '../../services/confirmation';
import { showToast } from '../../services/toast';
import DateField from '../form/DateField';
import DecimalField from '../form/DecimalField';
import FormSheet from '../form/FormSheet';
import AppText from '../ui/AppText';
import Button from '../ui/Button';

export type PolicyTarget = {
  traderId: string;
  traderName: string;
  /** The policy to edit. Without it, the sheet adds one. */
  policy?: CommissionPolicy;
  /** The proposed date of a new policy. Defaults to today. */
  defaultDate?: IsoDate;
};

type Props = PolicyTarget & { onClose(): void };

export default function PolicySheet({
  traderId,
  traderName: name,
  policy,
  defaultDate,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const executeCommand = useExecuteCommand();
  const today = useToday();
  const policies = usePolicies(traderId).data ?? [];

  function describePolicy(
    text: 'otpSave' | 'otpRemove' | 'removeTitle',
    { ratePercent, effectiveFrom }: PolicyTerms,
  ): string {
    return t(`reports.policies.${text}`, { name, rate: formatPercent(ratePercent), effectiveFrom });
  }

  const form = useDraftForm({
    draftKey: `policy:${policy?.id ?? traderId}`,
    schema: policyTermsSchema,
    defaultValues: policy ?? { ratePercent: '', effectiveFrom: defaultDate ?? today },
    version: policy?.version,
    errorFields: { 'policy-date-taken': 'effectiveFrom' },
    async onSubmit({ values, newRecordId, version }) {
      const policyId = policy?.id ?? newRecordId;
      // The server checks this too, but only after the one-time code has been spent.
      assertPolicyDateAvailable(policies, { id: policyId, ...values });
      const options = { otpDescription: describePolicy('otpSave', values) };
      await (policy
        ? executeCommand('updateCommissionPolicy', { ...values, policyId, version }, options)
        : executeCommand('createCommissionPolicy', { ...values, policyId, traderId }, options));
      showToast(t('reports.policies.saved'));
      onClose();
    },
  });

  const removeAction = useAction(async (storedPolicy: CommissionPolicy) => {
    await requestConfirmation({
      title: describePolicy('removeTitle', storedPolicy),
      message: t('reports.policies.removeMessage', { name }),
      confirmLabel: t('reports.policies.removeConfirm'),
      isDestructive: true,
    });
    await executeCommand(
      'deleteCommissionPolicy',
      { policyId: storedPolicy.id, version: storedPolicy.version },
      { otpDescription: describePolicy('otpRemove', storedPolicy) },
    );
    showToast(t('reports.policies.removed'));
    onClose();
  });

  return (
    <FormSheet
      title={t(policy ? 'reports.policies.editTitle' : 'reports.policies.addTitle', { name })}
      form={form}
      submitLabel={t('reports.policies.save')}
      onClose={onClose}
    >
      <DecimalField
        control={form.control}
        name="ratePercent"
        kind="quantity"
        label={t('reports.policies.rate')}
        unit="%"
      />
      <DateField
        control={form.control}
        name="effectiveFrom"
        label={t('reports.policies.effectiveFrom')}
      />
      <AppText variant="caption" color="muted">
        {t('reports.policies.hint')}
      </AppText>
      {policy && (
        <Button
          label={t('reports.policies.remove')}
          icon="trash-outline"
          variant="dangerText"
          isCompact
          isLoading={removeAction.isRunning}
          onPress={() => removeAction.run(policy)}
        />
      )}
    </FormSheet>
  );
}
