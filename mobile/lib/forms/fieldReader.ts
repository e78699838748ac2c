import { parseAmount } from '@booth/core/money';

/** Messages by the name of the command's field. `form` holds one that belongs to no field. */
export type FieldErrors = Partial<Record<string, string>>;

/** Turns typed text into a command's values, noting every problem rather than stopping at the first. */
export class FieldReader {
  readonly errors: FieldErrors = {};

  fail(field: string, message: string): void {
    this.errors[field] ??= message;
  }

  /** Null when blank. */
  optionalAmount(field: string, text: string): number | null {
    const amount = parseAmount(text);
    if (!amount.ok) this.fail(field, amount.message);
    return amount.ok ? amount.cents : null;
  }

  amount(field: string, text: string, whenBlank = 'Enter an amount.'): number {
    const cents = this.optionalAmount(field, text);
    if (cents === null) this.fail(field, whenBlank);
    return cents ?? 0;
  }

  /** Zero when blank. */
  percent(field: string, text: string): number {
    const number = text.replace('%', '').replace(',', '.').trim();
    if (/^(\d+\.?\d*|\.\d+)?$/.test(number)) return Number(number);
    this.fail(field, 'Enter a percentage, such as 10 or 2.75.');
    return 0;
  }
}
