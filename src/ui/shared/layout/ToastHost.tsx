import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, Inline, Touchable, Typography } from '../components';
import { ToastStoreContext } from '../feedback/toastStore';
import { defineThemedStyles, radii, spacing } from '../theme';
import { IsCoveredContext } from './layerContexts';

/** Shows the current toast at the bottom of its screen or sheet, unless a layer covers that. */
export function ToastHost({ bottomInset = 0 }: { bottomInset?: number }): ReactNode {
  const styles = useStyles();
  const store = useContext(ToastStoreContext);
  const toast = useStore(store, state => state.toast);
  const isCovered = useContext(IsCoveredContext);

  if (!toast || isCovered) return null;
  const { message, kind, action } = toast;
  function runAction(): void {
    store.setState({ toast: null });
    action?.onPress();
  }
  return (
    <View
      style={[styles.toast, { bottom: bottomInset + spacing.md }, !action && styles.nonInteractive]}
    >
      <Inline style={styles.content}>
        <Icon
          name={kind === 'error' ? 'alert-circle' : 'check-circle'}
          size={20}
          color="background"
        />
        <Typography role="alert" weight="medium" color="background" style={styles.message}>
          {message}
        </Typography>
      </Inline>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Typography weight="extraBold" color="background">
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: palette.text,
  },
  nonInteractive: { pointerEvents: 'none' },
  // The action moves under the message when less than `flexBasis` would be left beside it.
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center', maxWidth: '100%', paddingHorizontal: spacing.xs },
}));
