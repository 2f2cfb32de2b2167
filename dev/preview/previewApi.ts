/** The contract between the dev entry and the browser tests. It imports nothing, so both can. */

export const LAUNCH_OPTIONS_KEY = 'onrecord.preview.launchOptions';

/** The data and conditions for the next launch. Applying them first erases all stored data. */
export interface LaunchOptions {
  hasSampleRecords?: boolean;
  hasLongContentRecords?: boolean;
  /** A JSON archive to import. */
  archive?: object;
  isPro?: boolean;
  isOnboarded?: boolean;
  /** An ISO 8601 instant. */
  now?: string;
  /** The mode of each fake, by service name. */
  modes?: Record<string, string>;
}

export type DatabaseFault = 'none' | 'read' | 'write';

export interface PreviewControls {
  navigate(path: string): void;
  setMode(serviceName: string, mode: string): void;
  setNow(isoInstant: string): void;
  /** Leaves the app, advances the clock by `seconds`, and returns to it. */
  sendToBackground(seconds: number): void;
  /** Ends the purchase in the store, and makes the app query it. */
  endPro(): void;
  setDatabaseFault(fault: DatabaseFault): void;
  executeSql(sql: string): Promise<void>;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
