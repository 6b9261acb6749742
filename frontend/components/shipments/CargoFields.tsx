import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import { getRemainingTonnes } from '@tonnebook/shared/deals/contractProgress';
import { MAX_CONTAINER_ROWS, type ShipmentInput } from '@tonnebook/shared/deals/shipmentInput';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DecimalField from '../form/DecimalField';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ContainerFields from './ContainerFields';

type Props = {
  methods: UseFormReturn<ShipmentInput>;
  contract: Contract;
  areTonnesFrozen: boolean;
};

/** Tonnes per contract line, or container rows whose net weights give those tonnes. */
export default function CargoFields({ methods, contract, areTonnesFrozen }: Props): ReactElement {
  const { t } = useTranslation();
  const { control } = methods;
  const { fields, append, remove } = useFieldArray({ control, name: 'containerRows' });
  const remainingTonnes = getRemainingTonnes(contract);
  const hasRows = fields.length > 0;

  function addContainer(): void {
    // The fields that the rows replace are hidden, so they must not keep invalid text.
    methods.resetField('lineTonnes');
    methods.resetField('containers');
    const firstOpenLineIndex = Math.max(0, remainingTonnes.findIndex(isPositiveDecimal));
    const lineIndex =
      methods.getValues('containerRows').at(-1)?.lineIndex ?? String(firstOpenLineIndex);
    append({ number: '', seal: '', lineIndex, grossKg: '', tareKg: '' });
  }

  return (
    <>
      {hasRows ? (
        <AppText variant="caption" color="muted">
          {t('shipments.container.hint')}
        </AppText>
      ) : (
        <>
          {contract.lines.map(({ grade, tonnes, unitPrice }, lineIndex) => (
            <DecimalField
              key={lineIndex}
              control={control}
              name={`lineTonnes.${lineIndex}`}
              kind="quantity"
              label={t('shipments.fields.lineTonnes', { grade })}
              unit={t('trade.tonneUnit')}
              placeholder="0"
              hint={t('shipments.fields.lineHint', {
                remaining: remainingTonnes[lineIndex],
                total: tonnes,
                currency: contract.currency,
                unitPrice,
              })}
              isDisabled={areTonnesFrozen}
            />
          ))}
          <DecimalField
            control={control}
            name="containers"
            kind="quantity"
            inputMode="numeric"
            label={t('shipments.fields.containerCount')}
          />
        </>
      )}
      {fields.map(({ id }, index) => (
        <ContainerFields
          key={id}
          control={control}
          contract={contract}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_CONTAINER_ROWS && (
        <Button
          label={t(hasRows ? 'shipments.container.addAnother' : 'shipments.container.add')}
          icon="add"
          variant="secondary"
          isCompact
          onPress={addContainer}
        />
      )}
    </>
  );
}
