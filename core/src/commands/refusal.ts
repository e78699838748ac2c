/** The HTTP status of each way a command can be refused. */
export const refusalStatuses = {
  invalid: 400,
  forbidden: 403,
  not_found: 404,
  already_exists: 409,
  already_sold: 409,
  duplicate_sku: 409,
  not_allowed: 422,
  over_limit: 422,
} as const;

export type RefusalCode = keyof typeof refusalStatuses;

export interface Refusal {
  code: RefusalCode;
  /** Fit to show to the vendor. */
  message: string;
  /** The command's field at fault, when there is one. */
  field?: string;
}
