import { HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  clipShape,
  containerBackground,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetContent, WidgetCount, WidgetRow } from '@/services/widget';

import type { WidgetPalettes } from './widgetPalettes';

export interface IosWidgetProps {
  content: WidgetContent;
  palettes: WidgetPalettes;
  heading: string;
  /** Opened by a press outside every row. */
  url: string;
}

/**
 * Babel serializes this function, and the widget extension evaluates it with `@expo/ui` as its
 * only globals. It must not refer to any other import or outer constant. WidgetKit draws its
 * placeholder with empty `props`.
 */
export function IosWidgetView(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';

  if (!props.content)
    return (
      <VStack modifiers={[containerBackground('transparent', 'widget')]}>
        <Spacer />
      </VStack>
    );

  const { content, heading, url } = props;
  const palette = props.palettes[environment.colorScheme ?? 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  // A tinted home screen draws text and its background in one color.
  const isTinted = environment.widgetRenderingMode === 'accented';
  // iOS 16 applies neither content margins nor a container background.
  const margin = environment.widgetContentMargins ? 0 : 16;

  const getTextModifiers = (size: number, weight: 'regular' | 'bold', color: string) => [
    font({ size, weight }),
    foregroundStyle(color),
  ];

  // `Text` applies its modifiers twice, so the padding belongs on a stack around it.
  const renderBadge = (row: WidgetRow) => (
    <HStack
      modifiers={[
        fixedSize(),
        padding({ horizontal: 9, vertical: 4 }),
        background(isTinted ? 'transparent' : palette.tones[row.tone].container),
        clipShape('capsule'),
      ]}
    >
      <Text modifiers={getTextModifiers(12, 'bold', palette.tones[row.tone].text)}>
        {row.badge}
      </Text>
    </HStack>
  );

  const renderRow = (row: WidgetRow, index: number) => (
    <Link key={index} destination={row.url}>
      <HStack spacing={8}>
        <VStack alignment="leading" spacing={0} modifiers={[lineLimit(1)]}>
          <Text modifiers={getTextModifiers(13, 'bold', palette.title)}>{row.title}</Text>
          <Text
            modifiers={getTextModifiers(
              11,
              'regular',
              isSmall ? palette.tones[row.tone].text : palette.detail,
            ).concat(privacySensitive())}
          >
            {isSmall ? `${row.badge} · ${row.detail}` : row.detail}
          </Text>
        </VStack>
        <Spacer minLength={0} />
        {!isSmall && renderBadge(row)}
      </HStack>
    </Link>
  );

  const renderCount = (item: WidgetCount) => (
    <HStack key={item.label}>
      <Text modifiers={getTextModifiers(14, 'bold', palette.title)}>{item.label}</Text>
      <Spacer />
      <Text modifiers={getTextModifiers(22, 'bold', palette.tones[item.tone].text)}>
        {item.count}
      </Text>
    </HStack>
  );

  return (
    <VStack
      alignment="leading"
      spacing={5}
      modifiers={[
        padding({ all: margin }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        background(margin > 0 ? palette.surface : 'transparent'),
        containerBackground(palette.surface, 'widget'),
        widgetURL(url),
      ]}
    >
      <Text modifiers={getTextModifiers(11, 'bold', palette.heading)}>{heading}</Text>
      {content.type === 'deadlines' && content.rows.map(renderRow)}
      {content.type === 'counts' && content.counts.map(renderCount)}
      {content.type === 'message' && [
        <Spacer key="spacer" />,
        <Text key="title" modifiers={getTextModifiers(16, 'bold', palette.title)}>
          {content.title}
        </Text>,
        <Text key="detail" modifiers={getTextModifiers(12, 'regular', palette.detail)}>
          {content.detail}
        </Text>,
      ]}
    </VStack>
  );
}
