export type Sky = 'clear' | 'broken' | 'overcast' | 'rain' | 'snow' | 'storm';

const inBothThemes = {
  yellow: '#F8F800',
  orange: '#FF8A00',
  red: '#D0021B',
  allClear: '#76C81D',
  /** On yellow, orange and the other bright fills. */
  onBright: '#000000',
  onRed: '#FFFFFF',
  switchOn: '#3A66E3',
  thumb: '#FAFAFA',
  recordHigh: '#F9CFE8',
  recordLow: '#ACF2FA',
  moonLit: '#F4E9B8',
  moonDark: '#434752',
};

const light = {
  ...inBothThemes,
  page: '#FFFFFF',
  tinted: '#EEF4FB',
  bar: '#FFFFFF',
  card: '#F3F3F3',
  band: '#F3F3F3',
  input: '#F5F5F5',
  selected: '#EEF4FB',
  hairline: '#D8E7F2',
  title: '#303193',
  text: '#000000',
  secondary: '#434752',
  accent: '#2F59D0',
  idleTab: '#303193',
  alert: '#B80218',
  onTitle: '#FFFFFF',
  grid: '#E6E6E6',
  dryCell: '#E8EFF5',
  unknownCell: '#B9BEC8',
  old: '#666B7B',
  sun: '#FFBD00',
  water: '#0765B5',
  cloud: '#303193',
  chartBar: '#6FBEE0',
  townSky: '#DCE9FA',
  townCloud: '#FFFFFF',
  townFar: '#B4CBF0',
  townNear: '#5B78D6',
  mapSea: '#D8E7F2',
  mapAbroad: '#F1F2F4',
  mapBorder: '#8D94A5',
  mapHome: '#FFFFFF',
  mapBeyondRadar: '#D4D4D4',
};

export type Colour = keyof typeof light;

const dark: Record<Colour, string> = {
  ...inBothThemes,
  page: '#000000',
  tinted: '#101113',
  bar: '#101113',
  card: '#191B22',
  band: '#1A1C1E',
  input: '#1B1D22',
  selected: '#2B2E38',
  hairline: '#434752',
  title: '#FFFFFF',
  text: '#FFFFFF',
  secondary: '#A4A8B5',
  accent: '#9DB4F2',
  idleTab: '#A4A8B5',
  alert: '#FF8080',
  onTitle: '#101113',
  grid: '#434752',
  dryCell: '#24272F',
  unknownCell: '#5B606E',
  old: '#989CA9',
  sun: '#FED731',
  water: '#4FD4F5',
  cloud: '#FFFFFF',
  chartBar: '#2F7FC4',
  townSky: '#0A1035',
  townCloud: '#2B3760',
  townFar: '#1B2560',
  townNear: '#303193',
  mapSea: '#0A1422',
  mapAbroad: '#191B22',
  mapBorder: '#6B7182',
  mapHome: '#2B2E38',
  mapBeyondRadar: '#4A4A4A',
};

const inked = (ink: string) => ({
  text: ink,
  title: ink,
  secondary: ink,
  accent: ink,
});

/** What takes a palette's place on the hero's sky and on a warning's band. */
export const GROUNDS = {
  sky: {
    ...inked('#FFFFFF'),
    onTitle: '#101113',
    tinted: 'rgba(0, 0, 0, 0.3)',
    card: 'rgba(0, 0, 0, 0.3)',
    hairline: 'rgba(255, 255, 255, 0.35)',
    cloud: '#FFFFFF',
    sun: '#FED731',
    water: '#7FE7FF',
  },
  oldSky: {
    ...inked('#C9CDD6'),
    cloud: '#C9CDD6',
    sun: '#C9CDD6',
    water: '#C9CDD6',
  },
  level: inked('#000000'),
} satisfies Record<string, Partial<Record<Colour, string>>>;

export const LEVEL_BANDS = {
  yellow: ['#FFFDA8', '#FFFB7B'],
  orange: ['#FFA333', '#FF8A00'],
  red: ['#FF8585', '#FF5A5A'],
};

/** LHMT's own, light to heavy. It gives no scale in mm/h for them. */
export const RADAR_COLOURS = [
  '#00C7C7',
  '#00A8AC',
  '#008261',
  '#009637',
  '#00C027',
  '#00E809',
  '#24FF24',
];

type Gradient = [top: string, bottom: string];

export const SKIES: Record<Sky, Record<'day' | 'night', Gradient>> = {
  clear: { day: ['#1247A8', '#2C72CC'], night: ['#0A1035', '#232F75'] },
  broken: { day: ['#24488C', '#4872AE'], night: ['#10162F', '#2B3760'] },
  overcast: { day: ['#3A4C69', '#5D718F'], night: ['#151A27', '#323C52'] },
  rain: { day: ['#253A56', '#46627F'], night: ['#0E1622', '#26374D'] },
  snow: { day: ['#3B5480', '#57719D'], night: ['#171F38', '#38456B'] },
  storm: { day: ['#27254A', '#4E4C78'], night: ['#110F22', '#302D52'] },
};

/** Behind an observation that is too old to call current. */
export const OLD_SKY: Gradient = ['#2E3138', '#4A4E58'];

export const FONTS = {
  light: 'Roboto-Light',
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
};

export const GLYPH_FONT = 'GiedraGlyphs';

export const TEXT = {
  display: { size: 72, lineHeight: 80, weight: 'light', tone: 'text' },
  brand: { size: 40, lineHeight: 46, weight: 'light', tone: 'title' },
  figure: { size: 28, lineHeight: 36, weight: 'medium', tone: 'text' },
  heading: { size: 18, lineHeight: 24, weight: 'bold', tone: 'title' },
  body: { size: 16, lineHeight: 21, weight: 'regular', tone: 'text' },
  caption: { size: 14, lineHeight: 18, weight: 'regular', tone: 'secondary' },
  footnote: { size: 12, lineHeight: 16, weight: 'regular', tone: 'secondary' },
} as const;

export const SPACE = { none: 0, hair: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = { field: 6, card: 10, round: 100 };

export const MAX_FONT_SCALE = 2;
export const MAX_SKY_FONT_SCALE = 1.5;
export const ICON_SIZE = 22;
export const TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 720;

export const PALETTES = {
  light: {
    dark: false,
    colours: light,
    rain: ['#7FD6EE', '#3FA9D1', '#0765B5', '#0539AE', '#4B04ED', '#E05FF7'],
  },
  dark: {
    dark: true,
    colours: dark,
    rain: ['#ACF2FA', '#86BEF3', '#608AEC', '#3A56E5', '#8238EC', '#F14FFA'],
  },
};

export type Theme = typeof PALETTES.light & {
  /** The user's text size, which layouts make room for. */
  fontScale: number;
  /** The part of it that the app applies itself: phones apply it for us. */
  ownFontScale: number;
  maxFontScale: number;
};

/** For a part of the screen that has no room for the largest text. */
export const scaledAtMost = (theme: Theme, scale: number): Theme => ({
  ...theme,
  fontScale: Math.min(theme.fontScale, scale),
  maxFontScale: Math.min(theme.maxFontScale, scale),
});
