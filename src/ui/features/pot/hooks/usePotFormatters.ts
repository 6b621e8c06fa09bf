import { useTranslation } from 'react-i18next';

import { formatMoney } from '@domain/numberFormats';
import { drinkKinds, isRound, type Drink, type PotValues } from '@domain/pot';
import { countUnits } from '@domain/potRound';
import { useLanguage } from '@ui/shared/i18n';

interface PotFormatters {
  formatAmount: (cents: number) => string;
  /** "3 beers", "3 beers + 1 lemonade", "Deposit" or "Refund" */
  formatEntry: (values: PotValues) => string;
  /** "Log 3 beers · € 4.50" */
  formatLogAction: (drink: Drink, units: number) => string;
  /** "Your balance € 5.50"; undefined for a parent, who has none. */
  formatOwnBalance: (cents: number | null) => string | undefined;
}

export function usePotFormatters(): PotFormatters {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatAmount = (cents: number): string => formatMoney(cents, language);
  return {
    formatAmount,
    formatEntry(values) {
      if (isRound(values)) {
        return drinkKinds
          .map(kind => ({ kind, count: countUnits(values.drinks, kind) }))
          .filter(({ count }) => count > 0)
          .map(({ kind, count }) => t(`pot.units.${kind}`, { count }))
          .join(' + ');
      }
      const { kind, units = 1, amountCents = 0 } = values;
      if (kind !== 'deposit') return t(`pot.units.${kind}`, { count: units });
      return t(amountCents < 0 ? 'pot.refund' : 'pot.deposit');
    },
    formatLogAction: ({ kind, priceCents }, units) =>
      t('pot.logDrinks', {
        drinks: t(`pot.units.${kind}`, { count: units }),
        amount: formatAmount(units * priceCents),
      }),
    formatOwnBalance: cents =>
      cents === null ? undefined : t('pot.ownBalance', { amount: formatAmount(cents) }),
  };
}
