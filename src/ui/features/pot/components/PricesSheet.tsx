import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatDecimal } from '@domain/numberFormats';
import {
  allowBlank,
  createAmountTextSchema,
  maxDrinkPriceCents,
  type Pot,
} from '@stickside/contract';
import { Typography } from '@ui/shared/components';
import { FormSheet, TextField, useZodForm } from '@ui/shared/forms';
import { useLanguage } from '@ui/shared/i18n';

import { useSetPricesMutation } from '../hooks/potQueries';

const priceSchema = allowBlank(createAmountTextSchema(0, maxDrinkPriceCents));
const pricesSchema = z.object({ beerCents: priceSchema, lemonadeCents: priceSchema });

export function PricesSheet({ pot, onClose }: { pot: Pot; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const setPricesMutation = useSetPricesMutation();
  const formatPrice = (cents: number | null): string =>
    cents === null ? '' : formatDecimal(cents / 100, language, 2);
  const form = useZodForm(pricesSchema, {
    beerCents: formatPrice(pot.prices.beerCents),
    lemonadeCents: formatPrice(pot.prices.lemonadeCents),
  });
  return (
    <FormSheet
      title={t('pot.setPrices')}
      form={form}
      onSubmit={(_values, body) =>
        setPricesMutation.mutateAsync({ params: { id: pot.team.id }, body })
      }
      onClose={onClose}
    >
      <Typography color="textMuted">{t('pot.pricesHint')}</Typography>
      <TextField
        control={form.control}
        name="beerCents"
        kind="decimal"
        label={t('pot.beerPrice')}
      />
      <TextField
        control={form.control}
        name="lemonadeCents"
        kind="decimal"
        label={t('pot.lemonadePrice')}
      />
    </FormSheet>
  );
}
