export interface SystemLinks {
  /** Opens the dialer with `phoneNumber` as typed. Rejects on a device that cannot make calls. */
  dial(phoneNumber: string): Promise<void>;
  /** Opens this app's page in the device settings. */
  openSettings(): Promise<void>;
}
