import type { Refusal } from '@booth/core/commands/refusal';
import type { Item } from '@booth/core/records';
import { unitsTaken } from '@booth/core/selling/statement';
import { unitsLeft } from '@booth/core/stock';
import { useState } from 'react';
import { useBooks, useRow } from '@/hooks/useBooks';
import { useToday } from '@/hooks/useToday';
import { haptics } from '@/lib/device/haptics';
import { newId } from '@/lib/device/newId';
import { FieldReader, type FieldErrors } from '@/lib/forms/fieldReader';
import type { PlacedSale } from '../form/saleCommands';
import {
  amountsAtQuantity,
  blankEntry,
  entryOf,
  noRates,
  readEntry,
  type SaleEntry,
} from '../form/saleEntry';
import { checkLine } from './checkLine';
import { useStatementDraft } from './useStatementDraft';

export type Statement = ReturnType<typeof useStatement>;

type Problem = Pick<Refusal, 'field' | 'message'>;

const noErrors: FieldErrors = {};

const lineFields = ['itemId', 'freeTitle', 'priceCents', 'feeCents', 'costCents', 'quantity', 'soldAt'];

const errorsOf = ({ field = 'form', message }: Problem): FieldErrors => ({
  [lineFields.includes(field) ? field : 'form']: message,
});

/** The statement's lines, and the one editor that adds the next or corrects an earlier one. */
export function useStatement(boothId: string) {
  const books = useBooks();
  const today = useToday();
  const draft = useStatementDraft(boothId, today);
  const [errors, setErrors] = useState(noErrors);
  const { lines, correction, update } = draft;
  const entry = correction?.entry ?? draft.entry;
  const booth = useRow('booths', boothId);
  const rates = booth ?? noRates;
  const item = useRow('items', entry.itemId);
  const others = lines.filter(({ id }) => id !== correction?.lineId);

  function change(typed: Partial<SaleEntry>) {
    setErrors(noErrors);
    const changed = { ...entry, ...typed };
    update(correction ? { correction: { ...correction, entry: changed } } : { entry: changed });
  }

  /** A price copied from the statement stays. One that the item filled in follows the quantity, as on a new line. */
  function changeQuantity(quantity: number) {
    const line = lines.find(({ id }) => id === correction?.lineId);
    const isAskingPrice = line && item && line.priceCents === item.priceCents * line.quantity;
    change({ quantity, ...(isAskingPrice && amountsAtQuantity(line, entry, quantity)) });
  }

  /** Nothing is sold until the statement is saved, so a repeated item is pointed to its other line. */
  function namingEarlierLine(refusal: Refusal): Problem {
    const earlier = lines.findIndex((line) => others.includes(line) && line.itemId === item?.id);
    const isRepeat = refusal.code === 'already_sold' && refusal.field === 'itemId' && earlier >= 0;
    return isRepeat
      ? { ...refusal, message: `“${item?.title}” is already on line ${earlier + 1}.` }
      : refusal;
  }

  /** Returns the lines as they now stand, or null if the editor's line is at fault. */
  function commit(): PlacedSale[] | null {
    const read = new FieldReader();
    const line = { ...readEntry(read, entry, item, rates), id: correction?.lineId ?? newId(), boothId };
    const refusal = Object.keys(read.errors).length > 0 ? null : checkLine(books, others, line, new Date());
    const found = refusal ? errorsOf(namingEarlierLine(refusal)) : read.errors;
    const isAtFault = Object.keys(found).length > 0;
    setErrors(isAtFault ? found : noErrors);
    if (isAtFault) return null;

    haptics.tap();
    const next = correction ? lines.map((old) => (old.id === line.id ? line : old)) : [...lines, line];
    update(correction ? { lines: next, correction: null } : { lines: next, entry: blankEntry(entry.sold) });
    return next;
  }

  function correct(line: PlacedSale, problem?: Problem) {
    setErrors(problem ? errorsOf(problem) : noErrors);
    update({ correction: { lineId: line.id, entry: entryOf(line, rates) } });
  }

  /** What was changed in the open line is kept, or its fault shown, before another opens. */
  function moveCorrection(line: PlacedSale) {
    if (line.id !== correction?.lineId && commit()) correct(line);
  }

  function closeCorrection(remaining: PlacedSale[]) {
    setErrors(noErrors);
    update({ lines: remaining, correction: null });
  }

  const taken = unitsTaken(others);
  const unitsFree = (candidate: Item) => unitsLeft(candidate) - (taken.get(candidate.id) ?? 0);

  return {
    boothId,
    booth,
    rates,
    today,
    lines,
    printedTotal: draft.printedTotal,
    entry,
    item,
    errors,
    /** The place of the line being corrected, or -1 while adding. */
    correctedIndex: lines.findIndex(({ id }) => id === correction?.lineId),
    isTypingNextLine: Boolean(draft.entry.itemId || draft.entry.freeTitle.trim() || draft.entry.price),
    unitsFree,
    change,
    changeQuantity,
    commit,
    correct,
    open: correction ? moveCorrection : correct,
    cancelCorrection: () => closeCorrection(lines),
    removeCorrected: () => closeCorrection(others),
    setPrintedTotal: (printedTotal: string) => update({ printedTotal }),
    forget() {
      setErrors(noErrors);
      draft.forget();
    },
  };
}
