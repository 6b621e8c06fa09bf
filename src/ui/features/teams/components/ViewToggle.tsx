import type { ComponentProps, ReactNode } from 'react';

import { Inline, Toggle, Typography } from '@ui/shared/components';

/** A labelled switch in a section header, for the section's optional rows or columns. */
export function ViewToggle(props: ComponentProps<typeof Toggle>): ReactNode {
  return (
    <Inline>
      <Typography aria-hidden variant="caption" weight="semiBold" color="textMuted">
        {props.label}
      </Typography>
      <Toggle {...props} />
    </Inline>
  );
}
