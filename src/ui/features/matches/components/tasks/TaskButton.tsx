import type { ComponentProps, ReactNode } from 'react';

import type { Task } from '@stickside/contract';
import { Button } from '@ui/shared/components';

/** A small button whose accessible name includes the task's title. */
export function TaskButton({
  task,
  ...buttonProps
}: ComponentProps<typeof Button> & { task: Task }): ReactNode {
  return (
    <Button
      size="small"
      accessibilityLabel={`${buttonProps.label}: ${task.title}`}
      {...buttonProps}
    />
  );
}
