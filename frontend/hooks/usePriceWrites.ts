import { formatAmount, formatDate } from '@tonnebook/shared/format';
import { findPriceWarning } from '@tonnebook/shared/prices/movement';
import {
  assertPriceDate,
  listEnteredPrices,
  type DailyPrices,
} from '@tonnebook/shared/prices/priceForm';
import type { MetalPrice, PricePoint } from '@tonnebook/shared/records/price';
import type { Metal } from '@tonnebook/shared/reference/metals';
import type { IsoDate } from '@tonnebook/shared/values';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../services/confirmation';
import {
  buildCommandWrite,
  type WriteRequest,
  type WriteTarget,
} from '../services/writeQueue/writeRequests';
import { useToday } from './useClock';

/** Each date is its own target, so that a rejected write blocks no other date. */
function buildTarget(date: IsoDate, label: string): WriteTarget {
  return { collection: 'priceEntries', recordId: `prices-${date}`, label };
}

interface PriceWrites {
  /** Asks for confirmation of a price that is very low or far from the previous one. */
  buildSaveWrite(
    input: DailyPrices,
    listKnownPoints: (metal: Metal) => PricePoint[],
  ): Promise<WriteRequest>;
  buildDeleteWrite(metal: Metal, date: IsoDate): WriteRequest;
}

export function usePriceWrites(): PriceWrites {
  const { t } = useTranslation();
  const today = useToday();

  function describeWarning(
    { metal, date, price }: MetalPrice,
    knownPoints: PricePoint[],
  ): string[] {
    const previousPrice = knownPoints.filter((point) => point.date < date).at(-1)?.price;
    const warning = findPriceWarning(price, previousPrice);
    if (!warning) return [];
    return [
      t(`prices.warning.${warning}`, {
        metal: t(`common.metal.${metal}`),
        price: formatAmount(price),
        previousPrice: previousPrice && formatAmount(previousPrice),
      }),
    ];
  }

  return {
    async buildSaveWrite(input, listKnownPoints) {
      assertPriceDate(input.date, today);
      const warnings = listEnteredPrices(input).flatMap((price) =>
        describeWarning(price, listKnownPoints(price.metal)),
      );
      if (warnings.length > 0) {
        await requestConfirmation({
          title: t('prices.warning.title'),
          message: warnings.join('\n\n'),
          confirmLabel: t('prices.warning.confirm'),
        });
      }
      const label = t('prices.form.writeLabel', { date: formatDate(input.date) });
      return buildCommandWrite(buildTarget(input.date, label), 'savePrices', input);
    },

    buildDeleteWrite(metal, date) {
      const label = t('prices.correction.removeWriteLabel', {
        metal: t(`common.metal.${metal}`),
        date: formatDate(date),
      });
      return buildCommandWrite(buildTarget(date, label), 'deletePrice', { metal, date });
    },
  };
}
