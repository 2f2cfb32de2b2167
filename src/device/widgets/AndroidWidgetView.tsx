// The widget library calls these components as plain functions, so they cannot use hooks.
'use no memo';

import { FlexWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { strings } from '@/i18n';
import {
  DEADLINES_URL,
  MAX_WIDGET_ROW_COUNT,
  type WidgetContent,
  type WidgetCount,
  type WidgetRow,
} from '@/services/widget';
import { fontFamilies, radius, spacing } from '@/ui/tokens';

import type { WidgetPalette } from './widgetPalettes';

/** In dp. A lower widget drops its heading and shrinks its rows. */
const MIN_REGULAR_HEIGHT = 170;

interface Appearance {
  palette: WidgetPalette;
  isCompact: boolean;
}

interface Props {
  content: WidgetContent;
  palette: WidgetPalette;
  height: number;
}

export function AndroidWidgetView({ content, palette, height }: Props) {
  const isCompact = height < MIN_REGULAR_HEIGHT;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: DEADLINES_URL }}
      accessibilityLabel={describeContent(content)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: spacing.lg,
        paddingVertical: isCompact ? spacing.xs : spacing.md,
        borderRadius: radius.card,
        backgroundColor: palette.surface,
      }}
    >
      {!isCompact && (
        <TextWidget
          text={strings.widget.heading}
          style={{ fontFamily: fontFamilies.bold, fontSize: 12, color: palette.heading }}
        />
      )}
      <FlexWidget style={{ flex: 1, width: 'match_parent', height: 0, justifyContent: 'center' }}>
        {content.type === 'deadlines' &&
          content.rows.map((row, index) => (
            <DeadlineRow key={index} row={row} palette={palette} isCompact={isCompact} />
          ))}
        {content.type === 'deadlines' && (
          <FlexWidget style={{ flex: MAX_WIDGET_ROW_COUNT - content.rows.length, height: 0 }} />
        )}
        {content.type === 'counts' &&
          content.counts.map((item) => (
            <CountRow key={item.label} item={item} palette={palette} isCompact={isCompact} />
          ))}
        {content.type === 'message' && [
          <TextWidget
            key="title"
            text={content.title}
            style={{ fontFamily: fontFamilies.bold, fontSize: 17, color: palette.title }}
          />,
          <TextWidget
            key="detail"
            text={content.detail}
            style={{ fontFamily: fontFamilies.regular, fontSize: 13, color: palette.detail }}
          />,
        ]}
      </FlexWidget>
    </FlexWidget>
  );
}

/** The widget is drawn as an image, so a screen reader hears only these labels. */
function describeContent(content: WidgetContent): string {
  switch (content.type) {
    case 'deadlines':
      return strings.widget.heading;
    case 'counts':
      return content.counts.map(({ label, count }) => `${label}: ${count}`).join(', ');
    case 'message':
      return `${content.title}. ${content.detail}`;
  }
}

const rowStyle = {
  flex: 1,
  width: 'match_parent',
  height: 0,
  flexDirection: 'row',
  alignItems: 'center',
} as const;

function renderLine(text: string, style: TextWidgetStyle) {
  return <TextWidget text={text} maxLines={1} truncate="END" style={style} />;
}

function DeadlineRow({ row, palette, isCompact }: Appearance & { row: WidgetRow }) {
  const tone = palette.tones[row.tone];

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: row.url }}
      accessibilityLabel={`${row.title}, ${row.detail}, ${row.badge}`}
      style={rowStyle}
    >
      <FlexWidget style={{ flex: 1, width: 0, marginRight: spacing.sm }}>
        {renderLine(row.title, {
          fontFamily: fontFamilies.bold,
          fontSize: isCompact ? 13 : 15,
          color: palette.title,
        })}
        {renderLine(row.detail, {
          fontFamily: fontFamilies.regular,
          fontSize: isCompact ? 11 : 13,
          color: palette.detail,
        })}
      </FlexWidget>
      <TextWidget
        text={row.badge}
        maxLines={1}
        style={{
          fontFamily: fontFamilies.bold,
          fontSize: 12,
          color: tone.text,
          backgroundColor: tone.container,
          paddingHorizontal: 10,
          paddingVertical: spacing.xs,
          borderRadius: radius.input,
        }}
      />
    </FlexWidget>
  );
}

function CountRow({ item, palette, isCompact }: Appearance & { item: WidgetCount }) {
  return (
    <FlexWidget style={{ ...rowStyle, justifyContent: 'space-between' }}>
      <TextWidget
        text={item.label}
        style={{ fontFamily: fontFamilies.bold, fontSize: 15, color: palette.title }}
      />
      <TextWidget
        text={String(item.count)}
        style={{
          fontFamily: fontFamilies.bold,
          fontSize: isCompact ? 17 : 22,
          color: palette.tones[item.tone].text,
        }}
      />
    </FlexWidget>
  );
}
