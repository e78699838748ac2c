/** A milestone is a line that these very sales crossed, so the next sale does not claim it again. */
import { monthOf, type Month } from '../calendar';
import type { Sale } from '../records';
import { rentCovered } from '../reports/rentCovered';
import { inBooths, withoutCosts, type ReportRows } from '../reports/rows';
import { totalsByMonth } from '../reports/totals';

export type Milestone =
  | { kind: 'firstSale' }
  | { kind: 'bestMonth'; month: Month }
  | { kind: 'rentCovered'; month: Month; boothId: string };

type Rows = Omit<ReportRows, 'items'>;

const allTime = { from: '0000-01-01', to: '9999-12-31' };

/** Each month's sales after returns. */
type Takings = ReadonlyMap<Month, number>;

function withSales(takings: Takings, sales: readonly Sale[]): Takings {
  const sums = new Map(takings);
  for (const [month, { salesCents }] of totalsByMonth(withoutCosts(sales), allTime)) {
    sums.set(month, (sums.get(month) ?? 0) + salesCents);
  }
  return sums;
}

/** The month whose sales beat every other month's, once there is another to beat. */
function recordMonth(takings: Takings): Month | null {
  const [best, next] = [...takings].sort(([, a], [, b]) => b - a);
  if (!best || !next || next[1] <= 0) return null;
  return best[1] > next[1] ? best[0] : null;
}

function coversRent(rows: Rows, boothId: string, month: Month): boolean {
  const isHere = inBooths([{ id: boothId }]);
  const expenses = rows.expenses.filter(isHere);
  if (expenses.length === 0) return false;
  return rentCovered({ ...rows, sales: rows.sales.filter(isHere), expenses }, month)?.toGoCents === 0;
}

/** Judged as the books stood when the sales were recorded, since a notification can be opened days later. */
export function milestonesOf(celebrated: readonly Sale[], account: Rows): Milestone[] {
  const standing = celebrated.filter(({ returnedOn }) => returnedOn === null);
  if (standing.length === 0) return [];
  const ids = new Set(standing.map(({ id }) => id));
  const recordedAt = standing.reduce((last, { createdAt }) => (createdAt > last ? createdAt : last), '');
  const earlier = account.sales.filter(({ id, createdAt }) => !ids.has(id) && createdAt <= recordedAt);
  const before = { ...account, sales: earlier };
  const after = { ...account, sales: earlier.concat(standing) };

  const milestones: Milestone[] = earlier.length === 0 ? [{ kind: 'firstSale' }] : [];
  const takingsBefore = withSales(new Map(), earlier);
  const best = recordMonth(withSales(takingsBefore, standing));
  const isNewRecord =
    best !== recordMonth(takingsBefore) && earlier.some(({ soldOn }) => monthOf(soldOn) !== best);
  if (best && isNewRecord && standing.some(({ soldOn }) => monthOf(soldOn) === best)) {
    milestones.push({ kind: 'bestMonth', month: best });
  }

  const boothMonths = new Map(standing.map((sale) => [sale.boothId + monthOf(sale.soldOn), sale]));
  for (const { boothId, soldOn } of boothMonths.values()) {
    const month = monthOf(soldOn);
    if (coversRent(after, boothId, month) && !coversRent(before, boothId, month)) {
      milestones.push({ kind: 'rentCovered', month, boothId });
    }
  }
  return milestones;
}
