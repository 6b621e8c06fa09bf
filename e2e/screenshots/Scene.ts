import type { TFunction } from 'i18next';

import type { DemoClub } from '@dev/seed/DemoClub';
import type { TestServer } from '@dev/testing/TestServer';

import type { Phone } from '../support/Phone';

export interface SceneContext {
  phone: Phone;
  /** Translates into the phone's language, so that a scene finds its controls in either one. */
  t: TFunction;
  server: TestServer;
  demo: DemoClub;
}

/** One screen in one state of the demo club. Scenes share that club, so they must not change it. */
export interface Scene {
  name: string;
  /** The name of a demo member, or `guest`. Without it the phone is a fresh install. */
  user?: string;
  /** The first line of each distinct error that the scene causes the app to log. */
  expectedErrors?: string[];
  /** Goes from the first screen to the scene, and waits for its content. */
  open: (context: SceneContext) => Promise<unknown>;
}
