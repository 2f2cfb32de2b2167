import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ActionSheet } from './ActionSheet';
import { Button } from './Button';
import { useConfirmationDialog } from './ConfirmationProvider';
import { useSnackbar } from './SnackbarProvider';
import { UiProvider } from './UiProvider';
import { useDisclosure } from './useDisclosure';

function Wrapper({ children }: PropsWithChildren) {
  return <UiProvider appearance="light">{children}</UiProvider>;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('ActionSheet', () => {
  function Menu({ onScan }: { onScan: () => void }) {
    const { isOpen, open, close } = useDisclosure();
    const actions = [{ label: 'Scan', onPress: onScan }];
    return (
      <>
        <Button label="Open" onPress={open} />
        <ActionSheet title="Attach" isOpen={isOpen} onClose={close} actions={actions} />
      </>
    );
  }

  function renderOpenMenu(onScan = jest.fn()) {
    render(<Menu onScan={onScan} />, { wrapper: Wrapper });
    pressButton('Open');
    return onScan;
  }

  function queryAction() {
    return screen.queryByText('Scan', { includeHiddenElements: true });
  }

  test('renders no content while closed', () => {
    render(<Menu onScan={jest.fn()} />, { wrapper: Wrapper });

    expect(queryAction()).toBeNull();
  });

  test('hides the screen behind it from assistive technology', () => {
    renderOpenMenu();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  test('does not run the chosen action while it is closing', () => {
    const onScan = renderOpenMenu();

    pressButton('Scan');

    expect(onScan).not.toHaveBeenCalled();
  });

  test('runs the chosen action once it has closed', async () => {
    const onScan = renderOpenMenu();

    pressButton('Scan');

    await waitFor(() => expect(onScan).toHaveBeenCalledTimes(1));
  });

  test('runs no action when it is dismissed', async () => {
    const onScan = renderOpenMenu();

    pressButton('Close');
    await waitFor(() => expect(queryAction()).toBeNull());

    expect(onScan).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'android') {
    test('closes on the back button', () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      renderOpenMenu();
      const handleBackPress = addListener.mock.lastCall?.[1];

      act(() => {
        handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 });
      });

      expect(screen.queryByText('Scan')).toBeNull();
    });
  }
});

describe('useConfirmationDialog', () => {
  function Question({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) {
    const confirm = useConfirmationDialog();
    const options = { title: 'Discard changes?', confirmLabel: 'Discard' };
    return <Button label="Ask" onPress={async () => onAnswer(await confirm(options))} />;
  }

  test.each([
    ['Discard', true],
    ['Cancel', false],
  ])('pressing %s resolves to %s', async (buttonName, expected) => {
    const onAnswer = jest.fn();
    render(<Question onAnswer={onAnswer} />, { wrapper: Wrapper });
    pressButton('Ask');

    pressButton(buttonName);

    await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expected));
  });
});

describe('useSnackbar', () => {
  function DeleteButton({ onUndo }: { onUndo: () => void }) {
    const showSnackbar = useSnackbar();
    const options = { message: 'Deleted', action: { label: 'Undo', onPress: onUndo } };
    return <Button label="Delete" onPress={() => showSnackbar(options)} />;
  }

  test('runs the action when it is pressed', () => {
    const onUndo = jest.fn();
    render(<DeleteButton onUndo={onUndo} />, { wrapper: Wrapper });
    pressButton('Delete');

    pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  test('removes the message after its duration', () => {
    render(<DeleteButton onUndo={jest.fn()} />, { wrapper: Wrapper });
    pressButton('Delete');

    act(() => jest.advanceTimersByTime(10_000));

    expect(screen.queryByText('Deleted')).toBeNull();
  });
});
