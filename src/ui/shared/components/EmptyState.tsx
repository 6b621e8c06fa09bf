import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Typography } from './Typography';

export interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** The empty or error state of a screen or a card. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Stack style={styles.container}>
      <Icon name={icon} size={36} color="outline" />
      {title ? (
        <Typography variant="subheading" align="center">
          {title}
        </Typography>
      ) : null}
      {message ? (
        <Typography color="textMuted" align="center">
          {message}
        </Typography>
      ) : null}
      {action && <Button variant="soft" size="small" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
});
