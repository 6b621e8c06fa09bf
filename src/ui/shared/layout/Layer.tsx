import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { Keyboard } from 'react-native';

import { upsertById } from '@domain/upsertById';

import { SetLayersContext } from './layerContexts';

interface LayerProps {
  label: string;
  /** Called by Android's back button and VoiceOver's escape while this is the top layer. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Renders `children` above the screen and the earlier layers, while it is mounted and its screen is
 * focused. It replaces `Modal`: dismissing a modal that presents another view controller dismisses
 * only that one, and the modal that remains blocks every touch on iOS.
 *
 * `children` render in the screen's `LayerHost`, one commit later. Of the contexts between the host
 * and this component they receive only the navigation and the route.
 */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  const id = useId();
  const isVisible = useIsFocused();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const { showBoundary } = useErrorBoundary();
  const setLayers = useContext(SetLayersContext);
  if (!setLayers) throw new Error(`Layer "${label}" requires a LayerHost ancestor`);

  useLayoutEffect(() => {
    // The tabs share one host, but each has its own navigation, route and error boundary.
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ErrorBoundary fallback={null} onError={showBoundary}>
            {children}
          </ErrorBoundary>
        </NavigationRouteContext>
      </NavigationContext>
    );
    const entry = { id, label, isVisible, content, onClose };
    setLayers(layers => upsertById(layers, entry));
  }, [setLayers, id, label, isVisible, onClose, navigation, route, showBoundary, children]);

  useLayoutEffect(
    () => () => setLayers(layers => layers.filter(layer => layer.id !== id)),
    [setLayers, id],
  );

  // Runs before `children` mount, so it does not blur a field of theirs that has `autoFocus`.
  useLayoutEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return null;
}
