import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListRow,
  RowGroup,
  Section,
  Typography,
  type IconName,
} from '@ui/shared/components';

interface RowSectionProps {
  title: string;
  rows: ReactElement[];
  emptyIcon: IconName;
  emptyMessage: string;
  /** Its button reads Add while there are no rows or with `isAdditive`, and Edit otherwise. */
  action?: { onPress: () => void; isAdditive?: boolean };
}

/** A titled card of rows, with a one-line empty state. */
export function RowSection({
  title,
  rows,
  emptyIcon,
  emptyMessage,
  action,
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
      </RowGroup>
    </Section>
  );
}
