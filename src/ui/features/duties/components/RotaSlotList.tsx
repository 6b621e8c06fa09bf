import { useState, type ReactNode } from 'react';
import { useController, useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RotaFormValues } from '@domain/duties/rotaForm';
import { maxRotaSlotCount, maxSlotTaskCount, rotaSlotSchema } from '@stickside/contract';
import {
  Caption,
  Icon,
  IconTile,
  Inline,
  ListRow,
  RowGroup,
  Stack,
  Stepper,
} from '@ui/shared/components';
import { ChoiceField } from '@ui/shared/forms';
import { TaskTile } from '@ui/shared/tasks/TaskRow';
import { TaskTitleField } from '@ui/shared/tasks/TaskTitleField';
import { spacing } from '@ui/shared/theme';

interface SlotListProps {
  control: Control<RotaFormValues, unknown, unknown>;
}

interface SlotRowProps extends SlotListProps {
  index: number;
  isExpanded: boolean;
  onPress: () => void;
}

function SlotRow({ control, index, isExpanded, onPress }: SlotRowProps): ReactNode {
  const { t } = useTranslation();
  const slot = useWatch({ control, name: `slots.${index}` });
  const { field: countField } = useController({ control, name: `slots.${index}.count` });
  const title = slot.title.trim() || t('tasks.new');
  return (
    <>
      <ListRow
        leading={<TaskTile title={title} />}
        title={title}
        subtitle={
          <Inline gap="xs">
            <Caption style={styles.caption}>
              {t(slot.count > 0 ? `duties.rota.matches.${slot.matches}` : 'duties.rota.notNeeded')}
            </Caption>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
          </Inline>
        }
        action={
          <Stepper
            size="small"
            value={slot.count}
            minValue={0}
            maxValue={maxSlotTaskCount}
            decreaseLabel={t('duties.rota.decrease', { title })}
            increaseLabel={t('duties.rota.increase', { title })}
            onChange={countField.onChange}
          />
        }
        onPress={onPress}
      />
      {isExpanded && (
        <Stack style={styles.fields}>
          <TaskTitleField control={control} name={`slots.${index}.title`} />
          <ChoiceField
            control={control}
            name={`slots.${index}.matches`}
            label={t('duties.rota.whichMatches')}
            choices={rotaSlotSchema.shape.matches.options.map(value => ({
              value,
              label: t(`duties.rota.matchChoices.${value}`),
            }))}
          />
        </Stack>
      )}
    </>
  );
}

/** The tasks that each match needs. A tap on one shows its title and its matches. */
export function RotaSlotList({ control }: SlotListProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append } = useFieldArray({ control, name: 'slots' });
  const slots = useWatch({ control, name: 'slots' });
  const [expandedIndex, setExpandedIndex] = useState<number>();

  function addSlot(): void {
    const suggestion = t('tasks.suggestions.laundry');
    const title = slots.some(slot => slot.title === suggestion) ? '' : suggestion;
    append({ title, count: 1, matches: 'all' }, { shouldFocus: false });
    setExpandedIndex(fields.length);
  }

  return (
    <RowGroup>
      {fields.map(({ id }, index) => (
        <SlotRow
          key={id}
          control={control}
          index={index}
          isExpanded={index === expandedIndex}
          onPress={() => setExpandedIndex(index === expandedIndex ? undefined : index)}
        />
      ))}
      {fields.length < maxRotaSlotCount && (
        <ListRow
          leading={<IconTile icon="plus" />}
          title={t('tasks.add')}
          hasChevron={false}
          onPress={addSlot}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
  fields: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
