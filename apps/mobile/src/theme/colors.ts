export const white = '#ffffff';
export const black = '#000000';

export const lightColors = {
  page: '#f6f6f9',
  card: '#eeeef3',
  control: '#e6e6eb',
  divider: '#dedee3',
  rule: '#cdccd3',
  composer: '#fefeff',
  composerRim: '#cdccd3',
  tabBar: white,
  selected: '#d9e9f8',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  title: '#3b3b3b',
  body: '#363636',
  secondary: '#666666',
  placeholder: '#666666',
  accentFill: '#0273ce',
  accentText: '#025ead',
  dangerFill: '#c73737',
  dangerText: '#b83030',
  dangerTint: '#f8e4e5',
  successText: '#26701d',
  warningFill: '#e7b04a',
  /** On the accent and danger fills. */
  onFill: white,
  onWarning: black,
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  page: '#241f27',
  card: '#2c252e',
  control: '#312935',
  divider: '#3a313f',
  rule: '#584d5e',
  composer: '#3a313f',
  composerRim: 'rgba(255, 255, 255, 0.1)',
  tabBar: black,
  selected: '#202b3f',
  title: '#f8f7fa',
  body: '#f4f1f6',
  secondary: '#9b8fa6',
  placeholder: '#a999b3',
  accentText: '#3aa9f8',
  dangerText: '#f07f7f',
  dangerTint: '#3d232a',
  successText: '#46c236',
  warningFill: '#d09a3d',
};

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
