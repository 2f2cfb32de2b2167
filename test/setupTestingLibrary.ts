import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

// A route's modules are transformed when a test first opens it, inside the wait for its content.
configure({ asyncUtilTimeout: 45_000 });

// Query results arrive between the steps of a test, and React expects every update inside `act`.
notifyManager.setNotifyFunction(act);
