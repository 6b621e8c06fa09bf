import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Section } from './Section';
import { Typography } from './Typography';

interface RowSectionProps {
  title: string;
  rows: ReactElement[];
  emptyIcon: IconName;
  emptyMessage: string;
  /** Its button reads Add while there are no rows or with `isAdditive`, and Edit otherwise. */
  action?: { onPress: () => void; isAdditive?: boolean };
  /** Follows the rows or the empty state. */
  children?: ReactNode;
}

/** A titled card of rows, with a one-line empty state. */
export function RowSection({
  title,
  rows,
  emptyIcon,
  emptyMessage,
  action,
  children,
}: RowSectionProps): ReactNode {
  const { t } = useTranslation();
  const isEmpty = rows.length === 0;
  const isAdding = isEmpty || action?.isAdditive;
  const label = t(isAdding ? 'common.add' : 'common.edit');
  return (
    <Section
      size="large"
      title={title}
      action={
        action && (
          <Button
            variant="soft"
            size="small"
            icon={isAdding ? 'plus' : 'pencil-outline'}
            label={label}
            accessibilityLabel={`${title}: ${label}`}
            onPress={action.onPress}
          />
        )
      }
    >
      <RowGroup>
        {rows}
        {isEmpty && (
          <ListRow
            icon={emptyIcon}
            title={<Typography color="textMuted">{emptyMessage}</Typography>}
          />
        )}
        {children}
      </RowGroup>
    </Section>
  );
}
