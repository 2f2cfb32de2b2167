import { AppState } from 'react-native';

import { createAppLifecycle } from './appLifecycle';

test('an unknown app state is reported as inactive', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  createAppLifecycle().subscribe(listener);
  addEventListener.mock.lastCall?.[1]('unknown');
  expect(listener).toHaveBeenCalledWith('inactive');
});
