import type { JSX } from 'react';
import { requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';
import {
  buildWidgetTree,
  type WidgetTree,
} from 'react-native-android-widget/src/api/build-widget-tree';

import type { WidgetContent } from '@/services/widget';
import { darkColors, lightColors } from '@/ui/tokens';

import { expectedWidgetTexts, WIDGET_STATES, widgetContents } from '../../../test/widgetContents';
import { handleAndroidWidgetTask, publishAndroidWidget } from './androidWidget';

let mockFileText = '';
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    text = async () => mockFileText;
    write = (text: string) => (mockFileText = text);
  },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/New_York' }] }));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget/src/widgets/FlexWidget'),
  ...jest.requireActual('react-native-android-widget/src/widgets/TextWidget'),
  requestWidgetUpdate: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T15:00:00Z') }));
afterEach(() => jest.useRealTimers());

/** Publishes one day for each of `contents`, from January 11. */
function publishDays(...contents: WidgetContent[]) {
  return publishAndroidWidget({
    timeZone: 'America/New_York',
    days: contents.map((content, index) => ({ date: `2027-01-${11 + index}`, content })),
  });
}

/** Runs the headless task, and returns the trees that the library would send to Android. */
async function drawWidget(height = 200) {
  const renderWidget = jest.fn();
  const widgetInfo = { height } as WidgetInfo;
  await handleAndroidWidgetTask({ widgetAction: 'WIDGET_UPDATE', widgetInfo, renderWidget });
  const views: Record<'light' | 'dark', JSX.Element> = renderWidget.mock.lastCall[0];
  return { light: buildWidgetTree(views.light), dark: buildWidgetTree(views.dark) };
}

function listPropValues(tree: WidgetTree, propName: string): unknown[] {
  const value = (tree.props as Record<string, unknown>)[propName];
  const childValues = (tree.children ?? []).flatMap((child) => listPropValues(child, propName));
  return value === undefined ? childValues : [value, ...childValues];
}

async function drawTexts(height?: number) {
  return listPropValues((await drawWidget(height)).light, 'text');
}

test.each(WIDGET_STATES)('draws the state %s', async (state) => {
  await publishDays(widgetContents[state]);

  expect(await drawTexts()).toEqual(expectedWidgetTexts[state]);
});

test('redraws the widgets on the home screen after publishing', async () => {
  await publishDays(widgetContents.none);

  expect(requestWidgetUpdate).toHaveBeenLastCalledWith({
    widgetName: 'Deadlines',
    renderWidget: expect.any(Function),
  });
});

test('links each row to its request, and the rest to the Deadlines tab', async () => {
  await publishDays(widgetContents.threeDeadlines);

  expect(listPropValues((await drawWidget()).light, 'clickActionData')).toEqual([
    { uri: 'onrecord:///deadlines' },
    { uri: 'onrecord:///request/request-1' },
    { uri: 'onrecord:///request/request-2' },
    { uri: 'onrecord:///request/request-3' },
  ]);
});

test('labels each row for a screen reader', async () => {
  await publishDays(widgetContents.threeDeadlines);

  expect(listPropValues((await drawWidget()).light, 'accessibilityLabel')).toContain(
    'Appeal deadline, Jan 16, 5 days left',
  );
});

test('has a light and a dark look', async () => {
  expect(await drawWidget()).toMatchObject({
    light: { props: { backgroundColor: lightColors.surface } },
    dark: { props: { backgroundColor: darkColors.surface } },
  });
});

test('drops the heading at the minimum height', async () => {
  await publishDays(widgetContents.threeDeadlines);

  expect(await drawTexts(110)).not.toContain('Deadlines');
});

test.each([
  ['2027-01-12T04:59:00Z', 'threeDeadlines'],
  ['2027-01-12T05:00:00Z', 'none'],
] as const)('at %s draws the content of the local day', async (now, expectedState) => {
  await publishDays(widgetContents.threeDeadlines, widgetContents.none);
  jest.setSystemTime(new Date(now));

  expect(await drawTexts()).toEqual(expectedWidgetTexts[expectedState]);
});

test('asks to open the app after the last day of the snapshot', async () => {
  await publishDays(widgetContents.threeDeadlines);
  jest.setSystemTime(new Date('2027-01-12T15:00:00Z'));

  expect(await drawTexts()).toContain('Open Onrecord');
});

test('asks to open the app when the snapshot file is truncated', async () => {
  mockFileText = '{"days":[';

  expect(await drawTexts()).toContain('Open Onrecord');
});
