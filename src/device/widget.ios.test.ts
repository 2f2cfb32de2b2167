import { createWidget as createNativeWidget } from 'expo-widgets';

import { widgetContents } from '../../test/widgetContents';
import { createWidget } from './widget.ios';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));

async function publishAndListEntries() {
  await createWidget().publish({
    timeZone: 'America/New_York',
    days: [
      { date: '2027-03-13', content: widgetContents.threeDeadlines },
      { date: '2027-03-14', content: widgetContents.locked },
    ],
  });
  const nativeWidget = jest.mocked(createNativeWidget).mock.results.at(-1)?.value;
  return nativeWidget.updateTimeline.mock.lastCall[0];
}

test('starts each entry at local midnight, across a daylight saving change', async () => {
  expect(await publishAndListEntries()).toMatchObject([
    { date: new Date('2027-03-13T05:00:00Z'), props: { content: widgetContents.threeDeadlines } },
    { date: new Date('2027-03-14T05:00:00Z'), props: { content: widgetContents.locked } },
    { date: new Date('2027-03-15T04:00:00Z') },
  ]);
});

test('ends with an entry that asks to open the app', async () => {
  const entries = await publishAndListEntries();

  expect(entries.at(-1).props.content.title).toBe('Open Onrecord');
});

test('passes no null, which a property list cannot store', async () => {
  expect(JSON.stringify(await publishAndListEntries())).not.toContain('null');
});
