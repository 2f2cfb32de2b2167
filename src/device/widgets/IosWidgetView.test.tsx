import { runInNewContext } from 'node:vm';

import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { render, screen } from '@testing-library/react-native';
import type { WidgetEnvironment } from 'expo-widgets';
import { jsx, jsxs } from 'react/jsx-runtime';

import { darkColors } from '@/ui/tokens';

import { expectedWidgetTexts, WIDGET_STATES, widgetContents } from '../../../test/widgetContents';
import { type IosWidgetProps, IosWidgetView } from './IosWidgetView';
import { widgetPalettes } from './widgetPalettes';

// Babel has turned the view into source text. Like the widget extension, evaluate it with no scope.
const evaluatedView = runInNewContext(`(${IosWidgetView})`, {
  ...swiftUi,
  ...modifiers,
  _jsx: jsx,
  _jsxs: jsxs,
  _jsxDEV: jsx,
  _jsxFileName: 'widget',
});

function buildProps(state: keyof typeof widgetContents): IosWidgetProps {
  return {
    content: widgetContents[state],
    palettes: widgetPalettes,
    heading: 'Deadlines',
    url: 'onrecord:///deadlines',
  };
}

function renderView(props: object, environment: Partial<WidgetEnvironment> = {}) {
  render(
    evaluatedView(props, { widgetFamily: 'systemMedium', colorScheme: 'light', ...environment }),
  );
}

/** Returns the values of `propName` on the native views, in reading order. */
function listPropValues(propName: string): unknown[] {
  return screen.root
    .findAll((node) => typeof node.type === 'string' && propName in node.props)
    .map((node) => node.props[propName]);
}

test.each(WIDGET_STATES)('draws the state %s', (state) => {
  renderView(buildProps(state));

  expect(listPropValues('text')).toEqual(expectedWidgetTexts[state]);
});

test('links each row to its request', () => {
  renderView(buildProps('threeDeadlines'));

  expect(listPropValues('destination')).toEqual([
    'onrecord:///request/request-1',
    'onrecord:///request/request-2',
    'onrecord:///request/request-3',
  ]);
});

test('puts the days left and the date on one line in the small size', () => {
  renderView(buildProps('threeDeadlines'), { widgetFamily: 'systemSmall' });

  expect(listPropValues('text')).toContain('5 days left · Jan 16');
});

test('uses the dark surface in the dark color scheme', () => {
  renderView(buildProps('none'), { colorScheme: 'dark' });

  expect(screen.root.props.modifiers).toContainEqual(
    modifiers.containerBackground(darkColors.surface, 'widget'),
  );
});

test('draws a blank placeholder for empty props', () => {
  renderView({});

  expect(listPropValues('text')).toEqual([]);
});
