const stone = {
  0: '#FAFAF6',
  50: '#EFEFE9',
  100: '#E6E5DD',
  200: '#D6D5CB',
  300: '#C2C1B6',
  400: '#ACABA5',
  500: '#82817B',
  600: '#5E5E5A',
  700: '#403F3C',
  800: '#2C2B29',
  900: '#1D1C1B',
  950: '#121211',
  1000: '#050505',
};
const pine = {
  100: '#D3E7DF',
  300: '#6FD3BC',
  500: '#3E9C86',
  700: '#0B6B5A',
  800: '#07483C',
  900: '#12332C',
};
const amber = { 100: '#FBE9CF', 300: '#F5B95F', 700: '#8A4200', 900: '#3D2B10' };
const red = {
  100: '#F9DEDB',
  300: '#FC8177',
  500: '#C4524A',
  700: '#AF101A',
  800: '#760B12',
  900: '#421A18',
};

export const lightColors = {
  background: stone[50],
  /** The background of a sheet or a dialog. */
  overlay: stone[50],
  surface: stone[100],
  surfacePressed: stone[200],
  /** The lower edge of a raised control. */
  surfaceEdge: stone[300],
  field: stone[0],
  border: stone[500],
  text: stone[800],
  textSecondary: stone[600],
  /** Text on `accent`, `danger` or `text`. */
  textInverse: stone[0],
  accent: pine[700],
  accentEdge: pine[800],
  accentSurface: pine[100],
  accentInverse: pine[300],
  warning: amber[700],
  warningSurface: amber[100],
  danger: red[700],
  dangerEdge: red[800],
  dangerSurface: red[100],
  scrim: 'rgba(18, 18, 17, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  background: stone[950],
  overlay: stone[900],
  surface: stone[800],
  surfacePressed: stone[700],
  surfaceEdge: stone[1000],
  field: stone[900],
  border: stone[500],
  text: stone[100],
  textSecondary: stone[400],
  textInverse: stone[950],
  accent: pine[300],
  accentEdge: pine[500],
  accentSurface: pine[900],
  accentInverse: pine[700],
  warning: amber[300],
  warningSurface: amber[900],
  danger: red[300],
  dangerEdge: red[500],
  dangerSurface: red[900],
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surface' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONES;
