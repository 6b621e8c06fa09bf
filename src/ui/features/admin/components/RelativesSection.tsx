import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  idSchema,
  type MemberProfile,
  type MemberSummary,
  type ParentLink,
} from '@stickside/contract';
import { IconButton, PersonRow } from '@ui/shared/components';
import { FormSheet, useZodForm } from '@ui/shared/forms';
import { useRootNavigation } from '@ui/shared/navigation';
import { MemberField } from '@ui/shared/pickers';

import { useCreateParentLinkMutation, useDeleteParentLinkMutation } from '../hooks/memberQueries';
import { useChangeConfirmation } from '../hooks/useChangeConfirmation';
import { EditableSection } from './EditableSection';
import { NewRelativeSheet } from './NewRelativeSheet';

interface RelativesProps {
  member: MemberProfile;
  relation: 'parents' | 'children';
}

const formSchema = z.object({ relativeId: idSchema });

function buildParentLink({ member, relation }: RelativesProps, relativeId: string): ParentLink {
  return relation === 'parents'
    ? { parentId: relativeId, childId: member.id }
    : { parentId: member.id, childId: relativeId };
}

function LinkRelativeSheet({
  onCreate,
  onClose,
  ...props
}: RelativesProps & { onCreate: (name: string) => void; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, { relativeId: '' });
  const createMutation = useCreateParentLinkMutation();
  const { parents = [], children = [] } = props.member;
  return (
    <FormSheet
      title={t(`admin.${props.relation}.add`)}
      form={form}
      onSubmit={({ relativeId }) =>
        createMutation.mutateAsync({ body: buildParentLink(props, relativeId) })
      }
      onClose={onClose}
    >
      <MemberField
        control={form.control}
        name="relativeId"
        label={t(`admin.${props.relation}.field`, { name: props.member.name })}
        hint={t('admin.member.linkHint')}
        excludedIds={[props.member, ...parents, ...children].map(({ id }) => id)}
        createAction={{ label: t(`admin.${props.relation}.new`), onPress: onCreate }}
      />
    </FormSheet>
  );
}

/** The parents or the children of a member. */
export function RelativesSection(props: RelativesProps): ReactNode {
  const { member, relation } = props;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { confirmChange } = useChangeConfirmation();
  const [isAdding, setIsAdding] = useState(false);
  const [newRelativeName, setNewRelativeName] = useState<string>();
  const deleteMutation = useDeleteParentLinkMutation();

  function startCreation(name: string): void {
    setIsAdding(false);
    setNewRelativeName(name);
  }

  function renderRelative(relative: MemberSummary): ReactNode {
    const unlinkLabel = t('admin.member.unlinkName', { name: relative.name });
    const unlinkRelative = (): void =>
      confirmChange(
        { type: 'deleteParentLink', ...buildParentLink(props, relative.id) },
        {
          title: `${unlinkLabel}?`,
          message: t('admin.member.unlinkMessage'),
          confirmLabel: t('admin.member.unlink'),
          isDestructive: true,
          onConfirm: () => deleteMutation.mutate({ params: buildParentLink(props, relative.id) }),
        },
      );
    return (
      <PersonRow
        key={relative.id}
        person={relative}
        onPress={() => navigation.push('AdminMember', { member: relative })}
        action={
          <IconButton
            icon="link-variant-off"
            color="textMuted"
            label={unlinkLabel}
            onPress={unlinkRelative}
          />
        }
      />
    );
  }

  return (
    <>
      <EditableSection
        title={t(`admin.${relation}.title`)}
        emptyMessage={t(`admin.${relation}.empty`)}
        addAction={{ label: t(`admin.${relation}.add`), onPress: () => setIsAdding(true) }}
        rows={member[relation]?.map(renderRelative) ?? []}
      />
      {isAdding && (
        <LinkRelativeSheet {...props} onCreate={startCreation} onClose={() => setIsAdding(false)} />
      )}
      {newRelativeName !== undefined && (
        <NewRelativeSheet
          {...props}
          name={newRelativeName}
          onClose={() => setNewRelativeName(undefined)}
        />
      )}
    </>
  );
}
