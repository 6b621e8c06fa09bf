import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { maxDrinkUnits } from '@stickside/contract';
import { Card, ChipGroup, Stepper } from '@ui/shared/components';
import { FieldFrame } from '@ui/shared/forms';

const unitPresets = [4, 8, 12, 16, maxDrinkUnits].map(value => ({ value, label: String(value) }));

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
        <Stepper
          value={value}
          minValue={1}
          maxValue={maxDrinkUnits}
          decreaseLabel={t('pot.decrease')}
          increaseLabel={t('pot.increase')}
          onChange={onChange}
          style={styles.stepper}
        />
      </Card>
      <ChipGroup label={label} choices={unitPresets} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ stepper: { justifyContent: 'space-evenly' } });
