import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { maxDrinkUnits } from '@stickside/contract';
import { Card, ChipGroup, IconButton, Inline, Typography } from '@ui/shared/components';
import { FieldFrame } from '@ui/shared/forms';

const presets = [4, 8, 12, 16, maxDrinkUnits].map(value => ({ value, label: String(value) }));

interface UnitStepperProps {
  value: number;
  onChange: (value: number) => void;
}

export function UnitStepper({ value, onChange }: UnitStepperProps): ReactNode {
  const { t } = useTranslation();
  const label = t('pot.unitCount');
  return (
    <FieldFrame label={label}>
      <Card isPadded>
        <Inline style={styles.controls}>
          <IconButton
            icon="minus"
            color="primary"
            label={t('pot.decrease')}
            isDisabled={value <= 1}
            onPress={() => onChange(value - 1)}
          />
          <Typography aria-live="polite" variant="display" align="center" style={styles.value}>
            {value}
          </Typography>
          <IconButton
            icon="plus"
            color="primary"
            label={t('pot.increase')}
            isDisabled={value >= maxDrinkUnits}
            onPress={() => onChange(value + 1)}
          />
        </Inline>
      </Card>
      <ChipGroup label={label} choices={presets} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-evenly' },
  value: { minWidth: 64 },
});
