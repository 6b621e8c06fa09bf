import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../components';
import { TextField, type FieldProps } from '../forms';

const suggestionKeys = ['driver', 'snacks', 'laundry'] as const;

/** Chips with the common titles of a task, and a text field for any other. */
export function TaskTitleField<Values extends FieldValues>(
  fieldProps: Pick<FieldProps<Values, string | null | undefined>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  const { field } = useController(fieldProps);
  const title: string = field.value;
  const suggestions: string[] = suggestionKeys.map(key => t(`tasks.suggestions.${key}`));
  const [hasCustomTitle, setHasCustomTitle] = useState(!suggestions.includes(title));

  function selectTitle(suggestion: string): void {
    if (suggestion === '' && hasCustomTitle) return;
    setHasCustomTitle(suggestion === '');
    field.onChange(suggestion);
  }

  return (
    <>
      <ChipGroup
        label={t('tasks.suggestedTitles')}
        choices={[
          ...suggestions.map(label => ({ value: label, label })),
          { value: '', label: t('tasks.other') },
        ]}
        value={hasCustomTitle ? '' : title}
        onChange={selectTitle}
      />
      {hasCustomTitle && (
        <TextField {...fieldProps} label={t('tasks.title')} autoFocus={title === ''} />
      )}
    </>
  );
}
