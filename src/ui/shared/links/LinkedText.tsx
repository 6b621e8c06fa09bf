import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from '../components';
import { useLinkOpener } from '../feedback';
import type { ColorName } from '../theme';
import { splitLinks } from './linkParsing';

interface LinkedTextProps extends Omit<ComponentProps<typeof Typography>, 'children'> {
  text: string;
  /** On a coloured background, pass the same value as `color`. */
  linkColor?: ColorName;
  /** A link becomes the touch responder, so a pressable parent does not receive its long press. */
  onLinkLongPress?: () => void;
}

/** Selectable text in which web addresses, e-mail addresses and phone numbers are tappable. */
export function LinkedText({
  text,
  linkColor = 'primary',
  onLinkLongPress,
  ...textProps
}: LinkedTextProps): ReactNode {
  const { openUrl } = useLinkOpener();
  const segments = useMemo(() => splitLinks(text), [text]);
  return (
    <Typography selectable {...textProps}>
      {segments.map(({ text: segmentText, url }, index) =>
        url ? (
          <Typography
            key={index}
            role="link"
            variant={textProps.variant}
            weight="medium"
            color={linkColor}
            onPress={() => openUrl(url)}
            onLongPress={onLinkLongPress}
            style={[textProps.style, styles.link]}
          >
            {segmentText}
          </Typography>
        ) : (
          segmentText
        ),
      )}
    </Typography>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
