declare module 'fs-native-extensions' {
  /** Takes an exclusive OS lock, held until the descriptor closes or its process ends. */
  export function tryLock(fd: number): boolean;
}
