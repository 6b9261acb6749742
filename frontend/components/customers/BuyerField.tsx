import type { Buyer } from '@tonnebook/shared/crm/buyers';
import type { BuyerType } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useBuyer } from '../../hooks/useBuyers';
import type { LinkableRecord } from '../../hooks/useLinkableRecords';
import { useSheetState } from '../../hooks/useSheetState';
import RecordPickerSheet from '../crm/RecordPickerSheet';
import { useField, type FieldBinding } from '../form/useField';
import type { FieldFrameProps } from '../ui/FieldFrame';
import SelectBox from '../ui/SelectBox';

type Props<Values extends FieldValues> = FieldBinding<Values> &
  FieldFrameProps & {
    isCustomerOnly?: boolean;
    /** Called after the user makes a choice. */
    onPicked?(buyer: Buyer): void;
  };

/** Picks a lead or a customer. The form value is its id, which `useBuyer` resolves. */
export default function BuyerField<Values extends FieldValues>({
  control,
  name,
  isCustomerOnly,
  onPicked,
  ...frameProps
}: Props<Values>): ReactElement {
  const { value, onChange, errorMessage } = useField({ control, name });
  const selectedBuyer = useBuyer(value);
  const picker = useSheetState();
  const types: BuyerType[] = isCustomerOnly ? ['Customer'] : ['Lead', 'Customer'];

  function handleSelect({ link, buyer }: LinkableRecord): void {
    picker.close();
    onChange(link.id);
    if (buyer) onPicked?.(buyer);
  }

  return (
    <>
      <SelectBox
        {...frameProps}
        valueText={selectedBuyer?.company ?? ''}
        errorMessage={errorMessage}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <RecordPickerSheet
          title={frameProps.label}
          types={types}
          selectedId={value}
          onSelect={handleSelect}
          onClose={picker.close}
        />
      )}
    </>
  );
}
