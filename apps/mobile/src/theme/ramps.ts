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
