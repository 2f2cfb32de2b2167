import { type CalendarDate, countDaysBetween } from '@/domain/calendarDate';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';

import {
  countMatches,
  getMonthStart,
  listMonthStarts,
  rankByName,
  toMonthIndex,
} from '../figures/statistics';
import type { Trial } from '../figures/stepTherapy';
import { EMPTY_CELL, renderDetail, renderFigures, renderSection } from '../html/blocks';
import { renderAxis, renderSpan } from '../html/charts';
import { type Content, markup, type Markup } from '../html/markup';
import { renderTable } from '../html/table';
import { formatMonthName, formatDateCell } from './formatValues';

const text = strings.reports.printed;
const { stepTherapy } = text;

const MAX_TICK_COUNT = 6;

function getDrugName({ record }: Trial): string {
  return record.stepDrug ?? text.notRecorded;
}

function renderEnd({ isOngoing, record: { trialEnd } }: Trial): Content {
  if (!isOngoing) return formatDateCell(trialEnd);
  return [
    stepTherapy.ongoing,
    renderDetail(trialEnd && stepTherapy.plannedEnd(formatDate(trialEnd))),
  ];
}

function renderLength({ dayCount, isPlanned }: Trial): Content {
  if (isPlanned) return stepTherapy.notStarted;
  if (dayCount === null) return EMPTY_CELL;
  const weeks = dayCount >= 7 && stepTherapy.weeks(Math.floor(dayCount / 7), dayCount % 7);
  return [text.days(dayCount), renderDetail(weeks)];
}

/** `trials` must be in the order of their start dates and have a length. */
function renderTrialChart(trials: [Trial, ...Trial[]]): Markup {
  const lastDate = trials.reduce(
    (latest, trial) => (trial.lastDate > latest ? trial.lastDate : latest),
    '',
  );
  const monthStarts = listMonthStarts(trials[0].firstDate, lastDate);
  const tickInterval = Math.ceil(monthStarts.length / MAX_TICK_COUNT);
  const tickDates = monthStarts.filter((_, index) => index % tickInterval === 0);
  const firstMonthIndex = toMonthIndex(trials[0].firstDate);
  const axisStart = getMonthStart(firstMonthIndex);
  const axisEnd = getMonthStart(firstMonthIndex + tickDates.length * tickInterval);
  const axisDayCount = countDaysBetween(axisStart, axisEnd);
  const getPosition = (date: CalendarDate) => countDaysBetween(axisStart, date) / axisDayCount;
  const ticks = tickDates.map((date) => ({
    label: `${formatMonthName(date)} ${date.slice(0, 4)}`,
    position: getPosition(date),
  }));

  return renderTable(
    [{ heading: stepTherapy.drug, width: 26 }, { heading: renderAxis(ticks) }],
    trials.map((trial) => {
      const [start, end] = [getPosition(trial.firstDate), getPosition(trial.lastDate)];
      return {
        cells: [getDrugName(trial), renderSpan({ start, end, isOpen: trial.isOngoing }, ticks)],
      };
    }),
  );
}

export function renderTrialTable(trials: Trial[]): Markup {
  return renderTable(
    [
      { heading: stepTherapy.drug, width: 26 },
      { heading: stepTherapy.requiredFor },
      { heading: stepTherapy.start, width: 15 },
      { heading: stepTherapy.end, width: 15 },
      { heading: stepTherapy.length, width: 16 },
    ],
    trials.map((trial) => {
      const { record, request } = trial;
      return {
        cells: [
          markup`<b>${getDrugName(trial)}</b>`,
          [
            request.treatment.name,
            renderDetail(joinDetails(request.treatment.patientName, request.insurer)),
          ],
          formatDateCell(record.trialStart),
          renderEnd(trial),
          renderLength(trial),
        ],
        remark: record.stepResult ? stepTherapy.result(record.stepResult) : stepTherapy.noResult,
      };
    }),
  );
}

export function renderStepTherapy(trials: Trial[], today: CalendarDate): Content {
  const [firstTrial, ...laterTrials] = trials.filter((trial) => trial.dayCount !== null);
  const ongoingCount = countMatches(trials, (trial) => trial.isOngoing);
  const drugNames = trials.flatMap(({ record }) => record.stepDrug ?? []);
  return [
    renderFigures([
      [stepTherapy.trials, trials.length],
      [stepTherapy.drugs, rankByName(drugNames, (name) => name).length],
      [
        stepTherapy.completed,
        countMatches(trials, ({ record }) => record.trialEnd !== null && record.trialEnd <= today),
      ],
      [stepTherapy.ongoing, ongoingCount],
    ]),
    firstTrial !== undefined &&
      renderSection(
        stepTherapy.chart,
        renderTrialChart([firstTrial, ...laterTrials]),
        ongoingCount > 0 ? stepTherapy.chartNote : undefined,
      ),
    renderSection(stepTherapy.list, renderTrialTable(trials)),
  ];
}
