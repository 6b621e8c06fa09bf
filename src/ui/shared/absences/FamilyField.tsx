import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listFamily } from '@domain/listFamily';
import type { CurrentMember } from '@stickside/contract';

import { Avatar, ErrorText, OptionRow, RowGroup, Stack } from '../components';
import type { FieldProps } from '../forms';
import { toggleId } from '../pickers';

type FamilyFieldProps<Values extends FieldValues> = Pick<
  FieldProps<Values, string[]>,
  'control' | 'name'
> & {
  member: CurrentMember;
};

/** Selects ids among `member` and their children. */
export function FamilyField<Values extends FieldValues>({
  member,
  ...controllerProps
}: FamilyFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController(controllerProps);
  const selectedIds: string[] = field.value;
  return (
    <Stack gap="xs">
      <RowGroup>
        {listFamily(member).map(({ id, name, photoUrl }) => (
          <OptionRow
            key={id}
            role="checkbox"
            leading={<Avatar name={name} photoUrl={photoUrl} />}
            title={name}
            subtitle={id === member.id && t('common.you')}
            isSelected={selectedIds.includes(id)}
            onPress={() => field.onChange(toggleId(selectedIds, id))}
          />
        ))}
      </RowGroup>
      {fieldState.invalid && <ErrorText variant="caption" message={t('absences.chooseSomeone')} />}
    </Stack>
  );
}
