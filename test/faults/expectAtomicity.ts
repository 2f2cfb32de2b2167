/** Makes the step at `stepIndex` fail. The returned function ends that, and tells whether it fired. */
type InjectFault = (stepIndex: number) => () => boolean;

interface Options {
  injectFault: InjectFault;
  operation: () => Promise<unknown>;
  readState: () => Promise<unknown>;
  /** True if `operation` resolves despite a failure in a step that follows its commit. */
  hasCleanupSteps?: boolean;
}

/**
 * Fails each step of `operation` in turn, and expects a rejection and an unchanged state. Ends
 * with the first run that succeeds, which must change the state.
 */
export async function expectAtomicity({
  injectFault,
  operation,
  readState,
  hasCleanupSteps = false,
}: Options): Promise<void> {
  const stateBefore = await readState();
  for (let stepIndex = 0; ; stepIndex += 1) {
    const clearFault = injectFault(stepIndex);
    const [{ status }] = await Promise.allSettled([operation()]);
    const hasFired = clearFault();

    if (status === 'fulfilled') {
      if (!hasCleanupSteps) expect(hasFired).toBe(false);
      expect(stepIndex).toBeGreaterThan(0);
      expect(await readState()).not.toEqual(stateBefore);
      return;
    }
    expect(hasFired).toBe(true);
    expect(await readState()).toEqual(stateBefore);
  }
}
