/** Hides the app's content from the app switcher. */
export interface ScreenPrivacy {
  setEnabled(isEnabled: boolean): Promise<void>;
}
