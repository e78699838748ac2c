/** Sizes that the forms, the rules and the server all hold to. */
export const limits = {
  amountCents: 999_999_999,
  titleLength: 120,
  descriptionLength: 5_000,
  nameLength: 80,
  noteLength: 200,
  skuLength: 40,
  tags: 30,
  tagLength: 60,
  quantity: 9_999,
  photosPerItem: 6,
  restocksPerItem: 200,
  batchCommands: 500,
  batchBytes: 512 * 1024,
} as const;

export const accountLimits = { booths: 50, items: 100_000, sales: 200_000, expenses: 50_000 } as const;
