import libraryGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { iconGlyphs } from './iconGlyphs';

describe('iconGlyphs', () => {
  it("has the installed font's code point for every name", () => {
    expect(libraryGlyphs).toMatchObject(iconGlyphs);
  });
});
