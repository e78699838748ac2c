/** How each column spells its numbers and dates. A column that does not show it follows the others. */
import type { Day } from '@booth/core/calendar';
import type { ImportField } from '@booth/core/imports/fields';
import { formatDay } from '@booth/core/localTime';
import { dayFrom, hasYear, possibleOrders, readWrittenDate, type DateOrder } from '../cells/dates';
import { markEvidence, markShownBy, type DecimalMark } from '../cells/numbers';
import { quoted, tidyText } from '../cells/text';
import type { Questions } from '../questions';
import type { Layout } from './layout';

const dateFields: readonly ImportField[] = ['soldOn', 'acquiredOn', 'returnedOn'];
const numberFields: readonly ImportField[] = [
  ...(['price', 'unitPrice', 'soldPrice', 'lineTotal', 'originalPrice', 'cost', 'totalCost'] as const),
  ...(['fee', 'feeRate', 'discount', 'net', 'extras', 'quantity', 'quantityLeft', 'soldQuantity'] as const),
];
const orderNames = { monthFirst: 'Month first', dayFirst: 'Day first', yearFirst: 'Year first' };
const yearsOffered = 4;

/** The different texts in each column that holds one of the fields. */
function textsIn({ columns, rows }: Layout, fields: readonly ImportField[], withNumbers: boolean) {
  return columns.flatMap(({ field, header }, column) => {
    if (!field || !fields.includes(field)) return [];
    const cells = [...new Set(rows.map((row) => row.cells[column] ?? ''))];
    const texts = cells.filter((cell) => withNumbers || typeof cell === 'string').map(tidyText);
    return [{ column, header, texts }];
  });
}

export function decimalMarks(layout: Layout, questions: Questions): Map<number, DecimalMark> {
  const columns = textsIn(layout, numberFields, false).map((column) => ({
    ...column,
    evidence: markEvidence(column.texts.map((text) => text.replace('%', ''))),
  }));
  const shown = new Set(columns.flatMap(({ evidence }) => markShownBy(evidence) ?? []));
  const markOfFile = shown.size === 1 ? [...shown][0] : undefined;

  const settle = (header: string, doubtful = '') => {
    // No price has three decimals, and 1,200 is how most vendors write twelve hundred.
    if (!doubtful.includes('.') && !(doubtful && shown.has(','))) return '.';
    return questions.ask<DecimalMark>('decimalMark', () => ({
      text: `${header} holds ${quoted(doubtful)}. How does this file write its numbers?`,
      choices: [
        [',', 'Like 1.234,50'],
        ['.', 'Like 1,234.50'],
      ],
    }));
  };
  return new Map(
    columns.map(({ column, header, evidence }) => [
      column,
      markShownBy(evidence) ?? markOfFile ?? settle(header, evidence.doubtful),
    ]),
  );
}

/** For each date column, the day that each of its readable texts stands for. */
export function daysByText(
  layout: Layout,
  today: Day,
  questions: Questions,
): Map<number, Map<string, Day | null>> {
  const columns = textsIn(layout, dateFields, true).map(({ column, header, texts }) => {
    const dates = texts.flatMap((text) => {
      const date = readWrittenDate(text);
      return date ? [{ text, date }] : [];
    });
    return { column, header, dates, orders: possibleOrders(dates.map(({ date }) => date)) };
  });
  const ordersOfFile = possibleOrders(columns.flatMap(({ dates }) => dates.map(({ date }) => date)));

  return new Map(
    columns.map(({ column, header, dates, orders }) => {
      const yearless = dates.find(({ date }) => !hasYear(date));
      const years = Array.from({ length: yearsOffered }, (_, back) =>
        String(Number(today.slice(0, 4)) - back),
      );
      const year = yearless
        ? questions.ask('year', () => ({
            text: `${header} holds ${quoted(yearless.text)}, with no year. Which year is it?`,
            choices: years.map((choice) => [choice, choice] as const),
          }))
        : '';

      const open = orders.length > 1 && ordersOfFile.length === 1 ? ordersOfFile : orders;
      const readings = (date: (typeof dates)[number]['date']) =>
        open.map((order) => dayFrom(date, order, year));
      const doubtful = dates.find(({ date }) => new Set(readings(date)).size > 1);
      const order = doubtful
        ? questions.ask<DateOrder>('dateOrder', () => ({
            text: `${header} holds ${quoted(doubtful.text)}. Does the day or the month come first?`,
            choices: open.map((choice) => {
              const day = dayFrom(doubtful.date, choice, year);
              return [choice, orderNames[choice] + (day ? `: ${formatDay(day)}` : '')] as const;
            }),
          }))
        : (open[0] ?? 'monthFirst');
      return [column, new Map(dates.map(({ text, date }) => [text, dayFrom(date, order, year)]))];
    }),
  );
}
