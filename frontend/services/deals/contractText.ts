import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import { formatMoney, formatPercent } from '@tonnebook/shared/format';
import type { Contract, ContractTerms } from '@tonnebook/shared/records/contract';
import { formatDeliveryTerms } from '@tonnebook/shared/reference/incoterms';
import { i18n } from '../i18n';
import type { PdfFact } from '../pdf/pdfDocument';

type DeliveryTerms = Pick<ContractTerms, 'incoterm' | 'loadingPort' | 'destinationPort'>;

/** Joins the non-empty `parts` with a middle dot. */
export function joinTextParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Such as `INV-2027-0019 · due 2 Apr`. A narrow row wraps before `timing`, and not inside it. */
export function formatNumberAndTiming(documentNumber: string, timing: string): string {
  return joinTextParts([documentNumber, timing.replaceAll(' ', '\u00A0')]);
}

/** The E and F groups of Incoterms name the place of loading; the others name the destination. */
export function getNamedPortField(incoterm: string): 'loadingPort' | 'destinationPort' {
  return /^[EF]/.test(incoterm) ? 'loadingPort' : 'destinationPort';
}

/** Such as `CFR Mundra`, or the empty string without an incoterm. */
export function formatContractDelivery(terms: DeliveryTerms): string {
  const { incoterm } = terms;
  return incoterm && formatDeliveryTerms(incoterm, terms[getNamedPortField(incoterm)]);
}

function formatShipmentWindow({
  shipmentWindowStart: start,
  shipmentWindowEnd: end,
}: ContractTerms): string {
  if (start && end) return i18n.t('contracts.terms.windowRange', { start, end });
  if (start) return i18n.t('contracts.terms.windowFrom', { start });
  return end ? i18n.t('contracts.terms.windowUntil', { end }) : '';
}

/** A term that is not set has an empty value. */
export function listDeliveryFacts(terms: DeliveryTerms): PdfFact[] {
  return [
    { label: i18n.t('contracts.terms.delivery'), value: formatContractDelivery(terms) },
    { label: i18n.t('contracts.terms.loadingPort'), value: terms.loadingPort },
    { label: i18n.t('contracts.terms.destinationPort'), value: terms.destinationPort },
  ];
}

/** The terms as both the contract screen and its PDF state them. */
export function listTermFacts({ terms, advanceAmount, currency }: Contract): PdfFact[] {
  const advance = joinTextParts([
    formatPercent(terms.advancePercent),
    formatMoney(advanceAmount, currency),
  ]);
  return [
    ...listDeliveryFacts(terms),
    { label: i18n.t('contracts.terms.window'), value: formatShipmentWindow(terms) },
    {
      label: i18n.t('contracts.terms.tolerance'),
      value: i18n.t('contracts.terms.tolerancePerLine', {
        percent: formatPercent(terms.tolerancePercent),
      }),
    },
    {
      label: i18n.t('contracts.terms.advance'),
      value: isPositiveDecimal(advanceAmount) ? advance : '',
    },
    {
      label: i18n.t('contracts.terms.payment'),
      value: i18n.t('contracts.terms.paymentPeriod', { count: terms.paymentDays }),
    },
  ];
}
