import type { Quotation } from '@tonnebook/shared/records/quotation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LineList from '../trade/LineList';
import SectionTitle from '../ui/SectionTitle';

type Props = {
  quotation: Quotation | undefined;
  /** True when the form's lines or currency can differ from those of `quotation`. */
  mayDiffer: boolean;
  /** The line editor. */
  children: ReactElement;
};

/** Lists the accepted lines of `quotation` until the user chooses to change them. */
export default function QuotedLines({ quotation, mayDiffer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  if (!quotation || mayDiffer || isEditing) return children;
  return (
    <>
      <SectionTitle
        title={t('contracts.detail.material')}
        action={{ label: t('contracts.form.changeLines'), onPress: () => setIsEditing(true) }}
      />
      <LineList lines={quotation.lines} currency={quotation.currency} />
    </>
  );
}
