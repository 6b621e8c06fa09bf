export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 12, card: 16, sheet: 20, full: 999 };

export const touchTargetSize = 44;

/** One family per weight: Android falls back to the system font when `fontWeight` is set. */
export const fontFamilies = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  extraBold: 'Figtree-ExtraBold',
};
export type FontWeight = keyof typeof fontFamilies;

export const textStyles = {
  display: { fontSize: 36, lineHeight: 40, fontFamily: fontFamilies.extraBold },
  title: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.extraBold },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.extraBold },
  subheading: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.semiBold },
  body: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  label: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.semiBold },
};
export type TextVariant = keyof typeof textStyles;

/** The style `body` for a `TextInput`, which keeps its font's own line height. */
export const inputTextStyle = {
  fontSize: textStyles.body.fontSize,
  fontFamily: textStyles.body.fontFamily,
};

/** Text and inputs follow the system's text size up to this multiplier. */
export const maxFontScale = 2;
