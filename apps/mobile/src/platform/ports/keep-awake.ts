export interface KeepAwake {
  /** Prevents the screen from locking, and returns a function that releases the request. */
  acquire(): () => void;
}
