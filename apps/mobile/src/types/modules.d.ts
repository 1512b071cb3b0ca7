declare module '*.png' {
  const asset: number;
  export default asset;
}

// The package's single-icon entry points name type files that it does not ship.
declare module '@tabler/icons-react-native/*' {
  const glyph: import('react').ComponentType<{ size: number; color: string; strokeWidth: number }>;
  export default glyph;
}
