/**
 * The one table of header spellings. Each is a pattern for a whole header in lower case, without
 * punctuation. A field's earlier spellings are the surer ones, and win when a file has several.
 */
import type { ImportField, ImportKind } from '@booth/core/imports/fields';

type Spellings = Partial<Record<ImportField, string>>;

const number = '(no|nr|num|number|id|code)';
const count = '(quantity|qty|qnty|units|count|no)';
const title = `lineitem name, (item |product |listing )?title, (item|product|listing|article) name, name of item, item,
  items, item sold, product, name, (item|product) desc(ription)?, description, desc, article, find, piece, what,
  object, merchandise, details`;
const sku = `((variant|lineitem|item|product|seller|custom|vendor) )?sku( ${number})?, custom label( sku)?,
  (inv|inventory|stock|tag) ${number}, (item|product|article|catalog|catalogue) ${number}, inv, item, tag, code,
  (variant )?barcode`;
const soldOn = `(date|day) sold, (sold|sale|sales) (date|on|day), date of sale, sold at, when sold`;
const soldPrice = `(sold|final) (price|amount), (price|amount) sold, sale (price|amount), sales price`;
/** Of one unit on a row of stock, and of the whole line on a sale's. */
const costOfGoods = 'cost of goods( sold)?, cogs?';
const notMyFee =
  'shipping|delivery|postage|buyer|tax|vat|refund|refunded|adjusted|recycling|disposal|net|after|less|before|rent|type|details|description|reason';
const feeWords = 'fees?|commissions?|comm|mall (cut|share)|store (cut|share)|cc charge|card charges?';

const either: Spellings = {
  appId: 'app id',
  title,
  sku,
  totalCost: 'total cost, cost total, lot cost, total paid, extended cost',
  cost: `cost, (my|item|unit|our|default unit|purchase|original|acquisition) cost, cost (per item|per unit|each|price|basis|of item),
    (purchase|purchased|buy|bought|buying|wholesale) price, (price|amount|i|what i) paid,
    (bought|purchased) for`,
  feeRate: `(?!.*\\b(${notMyFee})\\b)(.* )?(${feeWords}) (.* )?(percent|percentage|pct|rate)`,
  fee: `total (selling )?fees?|fees? total, (?!.*\\b(${notMyFee}|percent|percentage|pct|rate)\\b)(.* )?(${feeWords})( .*)?`,
  net: `net (earnings|proceeds|payout|pay|due|to vendor|seller proceeds), (your|my|vendor|dealer|consignor) (earnings|share|net|payout|portion|amount),
    (amount )?due( to)?( vendor| you| dealer)?, payout( amount)?, earnings, proceeds, net( amount| total| sales?)?`,
  payment: 'paid by, payment( method| type)?, tender( type)?, paid with',
};

const spellings: Record<ImportKind, Spellings> = {
  items: {
    ...either,
    // On a statement these would be a receipt's number, and match the wrong item.
    sku: `${sku}, ticket ${number}, ref(erence)?( ${number})?, ${number}`,
    price: `(asking|tag|booth|my|list|listing|listed|current|variant|item|unit) price, price( each| per item| per unit)?,
      asking, ask, sell(ing)? price, retail( price)?, (buy it now|start|sticker|ticket) price, priced at, sale price, value, amount`,
    cost: `${either.cost}, ${costOfGoods}, paid`,
    description: `description, (item|product|long) description, body( html)?, desc, details, notes?, comments?, condition notes`,
    tags: `tags?, keywords, labels, (item |product )?categor(y|ies), (item |product )?type, department, collection,
      option ?\\d value, variation name`,
    quantityLeft: `${count} (left|available|remaining|on hand|in stock), (available|remaining|current|stock) ${count},
      current quantity .+, (variant )?inventory (qty|quantity), (current |in )?stock, on hand, available, remaining, left, inventory`,
    quantity: `quantity, qty, qnty, units, count, pieces, pcs, how many, no of items, ${count} (bought|purchased|acquired)`,
    soldQuantity: `${count} sold, sold ${count}, sold`,
    originalPrice: 'price before markdown, (variant )?compare at price, was( price)?, original price',
    acquiredOn: `date (acquired|bought|purchased|found|of purchase), (acquired|bought|purchased|purchase|acquisition|found)( date| on)?,
      date (added|in|listed|created), (added|listed|created|start)( date| on| at)?, date`,
    source:
      'source, where (found|bought|purchased), (bought|purchased|found|sourced) (at|from), supplier, purchase location',
    status: '(item |listing |inventory )?status, availability, available, in stock, state',
    soldOn: `${soldOn}, sold`,
    soldPrice: `${soldPrice}, sold for, sold at, selling price, sold`,
    soldMark: 'sold( y n| yes no)?, is sold',
    group: 'handle',
  },
  sales: {
    ...either,
    soldOn: `${soldOn}, (transaction|order|receipt|invoice)( creation| created)? date, date( and)?( time)?, created at, trans date, day, sold,
      timestamp, when, paid (at|on date), date paid`,
    lineTotal: `line (total|amount), item (sub)?total, (ext|extended)( price| amount)?, gross sales?, sub ?total, order value,
      (total sales?|sales? total), amount, amt, sales?, gross( amount| transaction amount)?, total( price| amount| collected)?,
      order total, revenue, sold`,
    totalCost: `${either.totalCost}, ${costOfGoods}`,
    unitPrice: 'lineitem price, unit price, price (each|per unit|per item|ea), each, item price, sold for',
    soldPrice: `${soldPrice}, selling price, order price, sold at`,
    price: 'price, (tag|retail|list|ticket) price, retail',
    quantity: `(lineitem |item )?(quantity|qty|qnty), ${count} sold, sold ${count}, units, count, (no|number) of items`,
    discount: 'discounts?( amount| total)?, (lineitem|item|line) discount, disc',
    extras: `(?!.*\\b(total|price|sales|amount) (before|after|with|incl|excl|plus)\\w* )(.* )?(tax|taxes|vat|gst|hst)( amount| collected)?,
      (order )?(shipping|postage|delivery)( and handling| charged| paid| price| amount)?, tips?`,
    status: '(transaction|event|record) type, type, ((financial|order|payment|sale) )?status',
    returnedOn: 'date returned',
    feeRefunded: 'fee refunded',
    group: `order( ${number})?, name`,
  },
};

export interface Spelling {
  field: ImportField;
  pattern: RegExp;
  /** 0 is the field's surest spelling. */
  rank: number;
}

const compiled = (kind: ImportKind): Spelling[] =>
  (Object.entries(spellings[kind]) as [ImportField, string][]).flatMap(([field, list]) =>
    list.split(/,\s+/).map((source, rank) => ({ field, rank, pattern: new RegExp(`^(?:${source})$`) })),
  );

export const headerSpellings: Record<ImportKind, readonly Spelling[]> = {
  items: compiled('items'),
  sales: compiled('sales'),
};
