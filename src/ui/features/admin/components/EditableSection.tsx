import type { ReactNode } from 'react';

import {
  AddButton,
  Card,
  RowGroup,
  Section,
  Typography,
  type AddAction,
} from '@ui/shared/components';

interface EditableSectionProps {
  title: string;
  addAction?: AddAction;
  rows: ReactNode[];
  emptyMessage: string;
}

/** A short list within a screen, with an Add button beside its heading. */
export function EditableSection({
  title,
  addAction,
  rows,
  emptyMessage,
}: EditableSectionProps): ReactNode {
  return (
    <Section title={title} action={addAction && <AddButton {...addAction} />}>
      {rows.length > 0 ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <Card isPadded>
          <Typography color="textMuted">{emptyMessage}</Typography>
        </Card>
      )}
    </Section>
  );
}
