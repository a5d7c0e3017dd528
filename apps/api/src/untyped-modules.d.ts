declare module 'fs-native-extensions' {
  /** Takes an exclusive OS lock on an open file, or returns false when another holds it. */
  export function tryLock(fd: number): boolean;
}
