import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { TextVariant } from '../theme';
import { Typography } from './Typography';

interface ErrorTextProps {
  message: string;
  variant?: TextVariant;
}

/** Shows `message` and announces it to screen readers, since iOS has no live regions. */
export function ErrorText({ message, variant }: ErrorTextProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Typography role="alert" variant={variant} color="absent">
      {message}
    </Typography>
  );
}
