import { Modal, StatusBar } from 'react-native';

const forbiddenComponents = { Modal, StatusBar };

/** Fails each test that renders one of `forbiddenComponents`. Unlike lint, it covers libraries. */
export function forbidNativeComponents(): void {
  const renderedNames = new Set<string>();

  beforeEach(() => {
    renderedNames.clear();
    for (const [name, component] of Object.entries(forbiddenComponents)) {
      // An exception here would be caught by the screen's error boundary.
      component.prototype.render = () => {
        renderedNames.add(name);
        return null;
      };
    }
  });

  afterEach(() => {
    if (renderedNames.size === 0) return;
    throw new Error(
      `The test rendered React Native's ${[...renderedNames].join(' and ')}. Use Layer for Modal, and useStatusBarStyle for StatusBar.`,
    );
  });
}
