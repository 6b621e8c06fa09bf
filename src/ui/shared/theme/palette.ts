/** The green header, the next match's card and the logo look the same in both themes. */
const brandColors = {
  hero: '#064E3B',
  onHero: '#FFFFFF',
  onHeroMuted: '#BFE8D7',
  heroSoft: '#246353',
  pitchLine: 'rgba(255, 255, 255, 0.08)',
  brand: '#34D399',
  onBrand: '#04231A',
  favouriteOnHero: '#FBBF24',
  dutyOnHero: '#FBBF24',
  presentOnHero: '#4ADE80',
  absentOnHero: '#FB8C8C',
};

export const lightPalette = {
  ...brandColors,
  background: '#F5F7F9',
  surface: '#FFFFFF',
  subtle: '#EDF0F3',
  border: '#E2E6EB',
  text: '#111827',
  textMuted: '#5B6675',
  outline: '#7C8796',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  primarySoft: '#E3F5EC',
  present: '#15803D',
  absent: '#C81E1E',
  absentSoft: '#FDEBEB',
  duty: '#A14A06',
  dutySoft: '#FEF1D6',
  training: '#1D4ED8',
  trainingSoft: '#E5EDFE',
  event: '#6D28D9',
  eventSoft: '#EFE9FD',
  favourite: '#C27803',
  backdrop: 'rgba(15, 23, 42, 0.62)',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...brandColors,
  background: '#0F172A',
  surface: '#1E293B',
  subtle: '#2A374B',
  border: '#2F3D52',
  text: '#F8FAFC',
  textMuted: '#9FAEC2',
  outline: '#7A8AA0',
  primary: '#34D399',
  onPrimary: '#04231A',
  primarySoft: '#15403A',
  present: '#4ADE80',
  absent: '#FB8C8C',
  absentSoft: '#47262F',
  duty: '#FBBF24',
  dutySoft: '#43391F',
  training: '#8AB8FC',
  trainingSoft: '#22375A',
  event: '#C0ABFC',
  eventSoft: '#36305C',
  favourite: '#FBBF24',
  backdrop: 'rgba(0, 0, 0, 0.72)',
};

/** Foreground and background pairs for tags, icon tiles and banners. */
export const tones = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  danger: { foreground: 'absent', background: 'absentSoft' },
  duty: { foreground: 'duty', background: 'dutySoft' },
  training: { foreground: 'training', background: 'trainingSoft' },
  event: { foreground: 'event', background: 'eventSoft' },
  neutral: { foreground: 'textMuted', background: 'subtle' },
  hero: { foreground: 'onHero', background: 'heroSoft' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
