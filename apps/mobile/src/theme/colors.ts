import { amber, black, blue, green, ink, plum, red, slate, white } from './ramps';

export const lightColors = {
  page: slate[50],
  card: slate[100],
  control: slate[200],
  divider: slate[300],
  rule: slate[400],
  composer: slate[0],
  composerRim: slate[400],
  tabBar: white,
  selected: blue[100],
  backdrop: 'rgba(0, 0, 0, 0.6)',
  title: ink[800],
  body: ink[900],
  secondary: ink[600],
  placeholder: ink[600],
  accentFill: blue[600],
  accentText: blue[700],
  dangerFill: red[600],
  dangerText: red[700],
  dangerTint: red[100],
  successText: green[700],
  warningFill: amber[400],
  /** On the accent and danger fills. */
  onFill: white,
  onWarning: black,
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  page: plum[900],
  card: plum[800],
  control: plum[750],
  divider: plum[700],
  rule: plum[600],
  composer: plum[700],
  composerRim: 'rgba(255, 255, 255, 0.1)',
  tabBar: black,
  selected: blue[900],
  title: plum[0],
  body: plum[50],
  secondary: plum[400],
  placeholder: plum[300],
  accentText: blue[400],
  dangerText: red[300],
  dangerTint: red[900],
  successText: green[400],
  warningFill: amber[500],
};
