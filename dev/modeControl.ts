/** The part of a fake that tests and the dev panel use to choose its behavior. */
export interface ModeControl<Mode extends string = string> {
  modes: readonly Mode[];
  getMode(): Mode;
  setMode(mode: Mode): void;
}

/** Starts in the first of `modes`. */
export function createModeControl<const Mode extends string>(
  modes: readonly [Mode, ...Mode[]],
): ModeControl<Mode> {
  let currentMode = modes[0];

  return {
    modes,
    getMode: () => currentMode,
    setMode(mode) {
      currentMode = mode;
    },
  };
}
