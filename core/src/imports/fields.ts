export const importKinds = ['items', 'sales'] as const;
export type ImportKind = (typeof importKinds)[number];

/** What a column of a vendor's file can hold, and what the preview calls it. */
export const importFieldLabels = {
  title: 'Title',
  sku: 'SKU',
  price: 'Price',
  unitPrice: 'Price of one',
  soldPrice: 'Sold price',
  lineTotal: 'Line total',
  quantity: 'Quantity',
  quantityLeft: 'Quantity left',
  soldQuantity: 'Quantity sold',
  cost: 'Cost of one',
  totalCost: 'Cost of all',
  description: 'Description',
  tags: 'Tags',
  originalPrice: 'Price before markdown',
  acquiredOn: 'Date acquired',
  source: 'Where found',
  status: 'Status or type',
  soldMark: 'Sold, yes or no',
  soldOn: 'Date sold',
  fee: 'Fee',
  feeRate: 'Fee as a percentage',
  discount: 'Discount',
  net: 'Left after fees',
  extras: 'Tax or shipping, not counted',
  payment: 'Paid by',
  returnedOn: 'Date returned',
  feeRefunded: 'Fee refunded, yes or no',
  group: 'Product or order number',
  appId: 'This app’s own ID',
} as const;

export type ImportField = keyof typeof importFieldLabels;
export const importFields = Object.keys(importFieldLabels) as [ImportField, ...ImportField[]];

const notFor: Record<ImportKind, readonly ImportField[]> = {
  items: ['unitPrice', 'lineTotal', 'discount', 'extras', 'returnedOn', 'feeRefunded'],
  sales: [
    'quantityLeft',
    'soldQuantity',
    'description',
    'tags',
    'originalPrice',
    'acquiredOn',
    'source',
    'soldMark',
  ],
};

export const fieldsFor = (kind: ImportKind): ImportField[] =>
  importFields.filter((field) => !notFor[kind].includes(field));

export const importLimits = {
  fileBytes: 20 * 1024 * 1024,
  unpackedBytes: 200 * 1024 * 1024,
  rows: 50_000,
  columns: 500,
} as const;

export const fileTooLarge = 'A file can be up to 20 MB. Split it, and import the parts one by one.';
