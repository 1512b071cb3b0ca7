export const white = '#ffffff';
export const black = '#000000';

export const slate = {
  0: '#fefeff',
  50: '#f6f6f9',
  100: '#eeeef3',
  200: '#e6e6eb',
  300: '#dedee3',
  400: '#cdccd3',
};
export const ink = { 600: '#666666', 800: '#3b3b3b', 900: '#363636' };
export const plum = {
  0: '#f8f7fa',
  50: '#f4f1f6',
  300: '#a999b3',
  400: '#9b8fa6',
  600: '#584d5e',
  700: '#3a313f',
  750: '#312935',
  800: '#2c252e',
  900: '#241f27',
};
export const blue = { 100: '#d9e9f8', 400: '#3aa9f8', 600: '#0273ce', 700: '#025ead', 900: '#202b3f' };
export const red = { 100: '#f8e4e5', 300: '#f07f7f', 600: '#c73737', 700: '#b83030', 900: '#3d232a' };
export const green = { 400: '#46c236', 700: '#26701d' };
export const amber = { 400: '#e7b04a', 500: '#d09a3d' };

/** Each carries white initials at 4.5:1 or more. None is red, which means a waiting client. */
export const avatarFills = [
  '#2f6fb5',
  '#6b57b8',
  '#1f7a72',
  '#9a4a8f',
  '#8a6116',
  '#467a2b',
  '#55657d',
  '#17738f',
];

export const channelFills = { messenger: '#1d8445', social_dm: '#8a3fc4' };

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
