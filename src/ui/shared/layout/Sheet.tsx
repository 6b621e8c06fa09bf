import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Pressable, StyleSheet, View, type Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Inline, Stack, Typography } from '../components';
import { useToast } from '../feedback';
import { defineThemedStyles, radii, spacing } from '../theme';
import { useBottomInset } from './bottomInset';
import { Layer } from './Layer';
import { ToastHost } from './ToastHost';

const initialTranslateY = 48;

interface SheetProps {
  title: string;
  /** Called by the close button, the backdrop, Android's back button and VoiceOver's escape. */
  onClose: () => void;
  /** Takes the full height, which a `RecycledList` needs. By default the sheet fits its content. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  /** Usually a `ScrollContent` or a list. */
  children: ReactNode;
}

function SheetPanel({ title, onClose, isFullHeight, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const titleRef = useRef<Text>(null);
  const marginTop = useSafeAreaInsets().top + spacing.xl;
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  const [translateY] = useState(() => new Animated.Value(initialTranslateY));
  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  function focusTitle(): void {
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  return (
    <View style={styles.backdrop}>
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { marginTop, paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <Inline style={styles.header}>
          <Typography
            ref={titleRef}
            role="heading"
            variant="heading"
            onLayout={focusTitle}
            style={styles.title}
          >
            {title}
          </Typography>
          <IconButton icon="close" color="textMuted" label={t('common.close')} onPress={onClose} />
        </Inline>
        <View style={[styles.content, isFullHeight && styles.fullHeight]}>
          {children}
          <ToastHost />
        </View>
        {footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
      </Animated.View>
    </View>
  );
}

/** A bottom sheet. It is open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  // The toast of the screen behind would cover the sheet's last row.
  const { dismissToast } = useToast();
  useEffect(() => dismissToast(), [dismissToast]);
  return (
    <Layer label={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </Layer>
  );
}

const useStyles = defineThemedStyles(palette => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.background,
  },
  fullHeight: { flex: 1 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { flexShrink: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
