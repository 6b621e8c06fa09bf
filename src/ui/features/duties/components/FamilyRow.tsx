import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilyDuties } from '@domain/duties/seasonDuties';
import { getFirstName } from '@stickside/contract';
import { Avatar, Caption, ListRow, Tag } from '@ui/shared/components';

import { useDutyLabels } from '../hooks/useDutyLabels';

interface FamilyRowProps {
  family: FamilyDuties;
  /** Whether `family.duties` holds only the duties that a rota would add. */
  isPreview?: boolean;
}

export function FamilyRow({ family, isPreview }: FamilyRowProps): ReactNode {
  const { t } = useTranslation();
  const { listFamilyLines } = useDutyLabels();
  const { name, assignees, children, duties } = family;
  const childNames = children.map(child => getFirstName(child.name)).join(' & ');
  return (
    <ListRow
      leading={<Avatar name={assignees[0]?.name ?? name} photoUrl={assignees[0]?.photoUrl} />}
      title={name}
      subtitle={
        <>
          {childNames ? <Caption>{t('duties.forChildren', { names: childNames })}</Caption> : null}
          {listFamilyLines(family).map(line => (
            <Caption key={line} color="text">
              {line}
            </Caption>
          ))}
        </>
      }
      trailing={
        <Tag
          label={t(isPreview ? 'duties.rota.newCount' : 'duties.count', { count: duties.length })}
        />
      }
    />
  );
}
