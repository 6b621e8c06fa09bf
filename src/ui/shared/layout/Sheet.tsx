import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Inline, Stack, Typography } from '../components';
import { useToast } from '../feedback';
import { defineThemedStyles, radii, spacing } from '../theme';
import { ContentInsetContext, useBottomInset } from './bottomInset';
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

/** A bottom sheet. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, isFullHeight, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // A tapped notification can open a screen while the sheet is open, and a modal would cover it.
  const isFocused = useIsFocused();
  const marginTop = useSafeAreaInsets().top + spacing.xl;
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  // The toast of the screen behind would cover the sheet's last row.
  const { dismissToast } = useToast();
  useEffect(() => dismissToast(), [dismissToast]);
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

  return (
    // iOS cannot present a modal while another one animates out, so the modal itself has no animation.
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          // Focus events bubble through a modal, and would scroll the `ScrollContent` behind it.
          onFocus={event => event.stopPropagation()}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { marginTop, paddingBottom, transform: [{ translateY }] },
          ]}
        >
          <Inline style={styles.header}>
            <Typography role="heading" variant="heading" style={styles.title}>
              {title}
            </Typography>
            <IconButton
              icon="close"
              color="textMuted"
              label={t('common.close')}
              onPress={onClose}
            />
          </Inline>
          <View style={[styles.content, isFullHeight && styles.fullHeight]}>
            <ContentInsetContext value={0}>{children}</ContentInsetContext>
            <ToastHost />
          </View>
          {footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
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
