import { parseAmount } from '@booth/core/money';
import { standingAgainst, statementTotals } from '@booth/core/selling/statement';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { showToast } from '@/components/Toast';
import { useConfirm } from '@/hooks/useConfirm';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useSave } from '@/hooks/useSave';
import { recordSale, type PlacedSale } from '../form/saleCommands';
import type { Statement } from './useStatement';

/** Saves every line or none. A line still being typed is added first, so that it is never left behind. */
export function useSaveStatement(statement: Statement) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const money = useMoneyFormat();
  const save = useSave();
  const [isSaving, setIsSaving] = useState(false);
  const isUnderWay = useRef(false);

  async function acceptsTotal(lines: PlacedSale[]) {
    const printed = parseAmount(statement.printedTotal);
    if (!printed.ok || printed.cents === null) return true;
    const totals = statementTotals(lines);
    if (!('byCents' in standingAgainst(printed.cents, totals))) return true;
    const afterFees =
      totals.afterFeesCents < totals.salesCents ? ` (${money(totals.afterFeesCents)} after fees)` : '';
    return confirm({
      title: 'The totals differ',
      message: `Your lines come to ${money(totals.salesCents)}${afterFees}, and the statement says ${money(printed.cents)}.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Check the lines',
      icon: 'calculator-outline',
    });
  }

  async function store(lines: PlacedSale[]) {
    setIsSaving(true);
    const now = new Date();
    const result = await save(lines.map((line) => recordSale(line, now)));
    setIsSaving(false);
    if (result.ok) {
      statement.forget();
      navigation.dispatch(StackActions.replace('Celebration', { saleIds: lines.map(({ id }) => id) }));
      return;
    }
    const { refusal } = result;
    const refused = refusal.field && lines[refusal.index];
    if (refused) statement.correct(refused, refusal);
    else showToast({ message: refusal.message, tone: 'red' });
  }

  async function saveAll() {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    const lines = statement.isTypingNextLine ? statement.commit() : statement.lines;
    if (lines && (await acceptsTotal(lines))) await store(lines);
    isUnderWay.current = false;
  }

  return { isSaving, saveAll };
}
