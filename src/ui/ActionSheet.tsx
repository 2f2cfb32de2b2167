import { useRef, type PropsWithChildren } from 'react';

import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { SheetRows } from './SheetRows';
import type { Tone } from './tokens';

export interface SheetAction {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconComponent;
  tone?: Tone;
  isDestructive?: boolean;
}

interface Props extends SheetProps, PropsWithChildren {
  actions: readonly SheetAction[];
}

/** Runs the chosen action after the sheet has closed, so that it may present a native picker. */
export function ActionSheet({ actions, children, ...sheetProps }: Props) {
  const chosenActionRef = useRef<SheetAction | null>(null);

  function chooseAction(action: SheetAction) {
    chosenActionRef.current = action;
    sheetProps.onClose();
  }

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      <SheetRows>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.tone}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => chooseAction(action)}
          />
        ))}
      </SheetRows>
      {children}
    </Sheet>
  );
}
