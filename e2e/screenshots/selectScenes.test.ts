import { expect, it, vi } from 'vitest';

import { selectScenes, type SceneSelection } from './selectScenes';

const defaults: SceneSelection = {
  scenes: ['home-guest', 'home-parent', 'news-list'].map(name => ({ name, open: vi.fn() })),
  variantNames: ['light', 'dutch-narrow'],
};

it('returns the defaults without arguments', () => {
  expect(selectScenes([], defaults)).toEqual(defaults);
});

it('selects the scenes with a prefix', () => {
  const { scenes } = selectScenes(['home'], defaults);

  expect(scenes.map(({ name }) => name)).toEqual(['home-guest', 'home-parent']);
});

it('replaces the default variants with --variant', () => {
  expect(selectScenes(['--variant', 'dark'], defaults).variantNames).toEqual(['dark']);
});

it('rejects a prefix that matches no scene', () => {
  expect(() => selectScenes(['home', 'nwes'], defaults)).toThrow('prefix "nwes"');
});

it('rejects an unknown variant', () => {
  expect(() => selectScenes(['--variant', 'wide'], defaults)).toThrow('received "wide"');
});
