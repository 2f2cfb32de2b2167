import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// Query results arrive between the steps of a test, and React expects every update inside `act`.
notifyManager.setNotifyFunction(act);
