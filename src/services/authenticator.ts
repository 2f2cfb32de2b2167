/** The strongest credential that is set up on the device. */
export type EnrolledLevel = 'none' | 'passcode' | 'biometrics';

export interface Authenticator {
  getEnrolledLevel(): Promise<EnrolledLevel>;
  /** Shows the system prompt: biometrics first, then the passcode. Resolves true on success only. */
  authenticate(promptMessage: string): Promise<boolean>;
}
