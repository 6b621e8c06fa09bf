import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../navigation';
import { useServices } from '../runtime';
import { CoverableView } from './CoverableView';
import { SetLayersContext, type LayerEntry } from './layerContexts';

/** Wraps a screen of the root stack, and renders each `Layer` in `children` above it. */
export function LayerHost({ children }: { children: ReactNode }): ReactNode {
  const navigation = useRootNavigation();
  const { appLifecycle } = useServices();
  const [layers, setLayers] = useState<LayerEntry[]>([]);
  const visibleLayers = layers.filter(layer => layer.isVisible);
  const topLayer = visibleLayers.at(-1);
  const hasLayer = topLayer !== undefined;

  const closeTopLayer = useEffectEvent(() => topLayer?.onClose());
  useEffect(() => {
    if (hasLayer) return appLifecycle.interceptBackPress(() => closeTopLayer());
  }, [appLifecycle, hasLayer]);

  useLayoutEffect(() => {
    if (!hasLayer) return;
    // iOS's back swipe would remove the screen, and the text in its layers with it.
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, hasLayer]);

  return (
    <SetLayersContext value={setLayers}>
      <CoverableView isCovered={hasLayer} style={styles.fill}>
        {children}
      </CoverableView>
      {/* Always mounted, because it does not detect a keyboard that was open before it mounted. */}
      <KeyboardAvoidingView
        behavior="padding"
        collapsable={false}
        style={[StyleSheet.absoluteFill, !hasLayer && styles.nonInteractive]}
      >
        <View style={styles.fill}>
          {visibleLayers.map(layer => (
            <CoverableView
              key={layer.id}
              role="dialog"
              aria-label={layer.label}
              isCovered={layer !== topLayer}
              onAccessibilityEscape={layer.onClose}
              style={StyleSheet.absoluteFill}
            >
              {layer.content}
            </CoverableView>
          ))}
        </View>
      </KeyboardAvoidingView>
    </SetLayersContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  nonInteractive: { pointerEvents: 'none' },
});
