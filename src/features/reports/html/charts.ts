import { markup, type Markup } from './markup';

// Horizontal positions are percentages, because iOS and Android lay out at different page widths.
const COLUMN_CHART = { height: 118, baseline: 88, maxColumnHeight: 72, maxLabelCount: 14 };
const MAX_COLUMN_WIDTH = 0.05;
const MIN_BAR_WIDTH = 0.004;

export interface ChartColumn {
  label: string;
  /** Printed under the label when it differs from that of the previous label. */
  group: string;
  value: number;
}

export interface AxisTick {
  label: string;
  /** From 0 to 1. */
  position: number;
}

function toPercent(fraction: number): string {
  return `${(fraction * 100).toFixed(2)}%`;
}

/** A horizontal bar for a table cell, with `fraction` of the cell's width. */
export function renderBar(fraction: number): Markup {
  return markup`<svg height="14"><rect y="3" width="${toPercent(fraction)}" height="11" fill="dimgray"/></svg>`;
}

export function renderColumnChart(columns: ChartColumn[]): Markup {
  const { height, baseline, maxColumnHeight, maxLabelCount } = COLUMN_CHART;
  const maxValue = Math.max(1, ...columns.map((column) => column.value));
  const labelInterval = Math.ceil(columns.length / maxLabelCount);
  const width = Math.min(MAX_COLUMN_WIDTH, 0.62 / columns.length);

  const shapes = columns.map(({ label, group, value }, index) => {
    const center = (index + 0.5) / columns.length;
    const top = baseline - Math.round((value / maxValue) * maxColumnHeight);
    const hasLabel = index % labelInterval === 0;
    const renderText = (y: number, text: string | number) =>
      markup`<text x="${toPercent(center)}" y="${y}" text-anchor="middle">${text}</text>`;
    return [
      markup`<rect x="${toPercent(center - width / 2)}" y="${top}" width="${toPercent(width)}" height="${baseline - top}" fill="dimgray"/>`,
      value > 0 && labelInterval <= 2 && renderText(top - 4, value),
      hasLabel && renderText(baseline + 14, label),
      hasLabel &&
        group !== columns[index - labelInterval]?.group &&
        renderText(baseline + 26, group),
    ];
  });

  return markup`<svg class="chart" height="${height}">
    ${shapes}<line x2="100%" y1="${baseline}" y2="${baseline}" stroke="black"/>
  </svg>`;
}

export function renderAxis(ticks: AxisTick[]): Markup {
  const labels = ticks.map(
    ({ label, position }) =>
      markup`<text x="${toPercent(position)}" y="10" fill="dimgray">${label}</text>`,
  );
  return markup`<svg class="axis" height="12">${labels}</svg>`;
}

/** A bar from `start` to `end` (0 to 1) over the grid lines of `ticks`. An open span is hollow. */
export function renderSpan(
  span: { start: number; end: number; isOpen: boolean },
  ticks: AxisTick[],
): Markup {
  const gridLines = ticks.map(({ position }) => {
    const x = toPercent(position);
    return markup`<line x1="${x}" x2="${x}" y1="-6" y2="24" stroke="silver" stroke-width="0.5"/>`;
  });
  const width = Math.max(MIN_BAR_WIDTH, span.end - span.start);
  return markup`<svg height="17">${gridLines}
    <rect x="${toPercent(span.start)}" y="3" width="${toPercent(width)}" height="11" fill="${span.isOpen ? 'none' : 'dimgray'}" stroke="black"/>
  </svg>`;
}
