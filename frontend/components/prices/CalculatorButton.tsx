import type { Metal } from '@tonnebook/shared/reference/metals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetState } from '../../hooks/useSheetState';
import CalculatorSheet from '../quotations/CalculatorSheet';
import IconButton from '../ui/IconButton';

type Props = { metal?: Metal };

export default function CalculatorButton({ metal }: Props): ReactElement {
  const { t } = useTranslation();
  const calculator = useSheetState();
  return (
    <>
      <IconButton
        icon="calculator-outline"
        label={t('prices.calculator')}
        onPress={calculator.open}
      />
      {calculator.isOpen && <CalculatorSheet metal={metal} onClose={calculator.close} />}
    </>
  );
}
