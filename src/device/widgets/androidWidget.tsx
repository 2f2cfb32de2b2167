import { File, Paths } from 'expo-file-system';
import {
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { getToday } from '@/services/clock';
import type { WidgetContent, WidgetSnapshot } from '@/services/widget';

import { createClock } from '../clock';
import { AndroidWidgetView } from './AndroidWidgetView';
import { STALE_CONTENT, WIDGET_NAME } from './widgetConstants';
import { widgetPalettes } from './widgetPalettes';

function getSnapshotFile() {
  return new File(Paths.document, 'widget-snapshot.json');
}

/** The file is missing before the first launch, and truncated after an interrupted write. */
async function readTodaysContent(): Promise<WidgetContent> {
  try {
    const snapshot: WidgetSnapshot = JSON.parse(await getSnapshotFile().text());
    const today = getToday(createClock());
    return snapshot.days.find(({ date }) => date === today)?.content ?? STALE_CONTENT;
  } catch {
    return STALE_CONTENT;
  }
}

async function renderWidget({ height }: WidgetInfo): Promise<WidgetRepresentation> {
  const content = await readTodaysContent();
  return {
    light: <AndroidWidgetView content={content} palette={widgetPalettes.light} height={height} />,
    dark: <AndroidWidgetView content={content} palette={widgetPalettes.dark} height={height} />,
  };
}

export async function publishAndroidWidget(snapshot: WidgetSnapshot): Promise<void> {
  await getSnapshotFile().write(JSON.stringify(snapshot));
  await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget });
}

/** Runs without the app when a widget is added or resized, and every 30 minutes. */
export async function handleAndroidWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  task.renderWidget(await renderWidget(task.widgetInfo));
}
