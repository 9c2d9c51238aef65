export type Sky = 'clear' | 'broken' | 'overcast' | 'rain' | 'snow' | 'storm';

const light = {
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
};

export type Colour = keyof typeof light;

const dark: Record<Colour, string> = {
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
};

/** The same in both themes. */
export const fixed = {
  onSky: '#FFFFFF',
  onSkyOld: '#C9CDD6',
  skyShade: 'rgba(0, 0, 0, 0.3)',
  skyRule: 'rgba(255, 255, 255, 0.35)',
  skySymbol: { cloud: '#FFFFFF', sun: '#FED731', water: '#7FE7FF' },
  level: { yellow: '#F8F800', orange: '#FFB700', red: '#D0021B' },
  softLevel: {
    yellow: ['#FFFDA8', '#FFFB7B'],
    orange: ['#FFD884', '#FFCB5F'],
    red: ['#FF8585', '#FF5A5A'],
  },
  onLevel: { yellow: '#000000', orange: '#000000', red: '#FFFFFF' },
  onSoftLevel: '#000000',
  recordHigh: '#FFCB5F',
  recordLow: '#ACF2FA',
  moonLit: '#F4E9B8',
  moonDark: '#434752',
};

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

export const MAX_FONT_SCALE = 2;
export const GUTTER = 16;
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
};
