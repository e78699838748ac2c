import { generatedSku } from '@booth/core/sku';
import type { PdfReply, TagsReply } from '@booth/core/tags/requests';
import { TAG_STOCK_IDS, TAG_STOCKS } from '@booth/core/tags/stocks';
import { describe, expect, it } from 'vitest';
import { addBooth, addItem, sendBatch } from '../testing/books';
import { openMall } from '../testing/mall';
import { describeOnEachEngine, startServer, type TestServer } from '../testing/server';
import { readPages, scanLabels } from './testing/printedPages';

async function vendorWith(server: TestServer, items: object[], email = 'vendor@example.com') {
  const vendor = await server.signIn(email);
  const boothId = await addBooth(vendor, { label: 'B12' });
  const itemIds: string[] = [];
  for (const item of items) itemIds.push(await addItem(vendor, boothId, { title: 'Lamp', ...item }));
  const ask = (request: object = {}) => vendor.post('/tags', { stock: 'avery5160', itemIds, ...request });
  const print = async (request?: object) => (await ask(request)).json<TagsReply>();
  return { ...vendor, itemIds, ask, print };
}

const textOf = (pdfBase64: string) =>
  readPages(pdfBase64).flatMap(({ words }) => words.map(({ text }) => text));

describe('barcodes', () => {
  const longestReadable = { avery5160: 18, avery5167: 10, roll: 15 };
  const tagCounts = { avery5160: 31, avery5167: 80, roll: 8 };

  it.each(TAG_STOCK_IDS)('all scan at 300 dpi on %s, and the rest print as text', async (stock) => {
    const letters = (count: number) => 'ABCDEFGHIJKLMNOPQRST'.slice(0, count);
    const unreadable = [letters(longestReadable[stock] + 1), 'Ж-12'];
    const readable = ['007', 'a^b "c"', '123456789012', letters(longestReadable[stock])];
    while (readable.length + unreadable.length < tagCounts[stock])
      readable.push(generatedSku('find', readable.length));
    const vendor = await vendorWith(
      await startServer(),
      [...readable, ...unreadable].map((sku) => ({ sku })),
    );

    const { pdfBase64, printed } = await vendor.print({ stock });

    const expected = [...readable, null, null];
    for (const dotsPerInch of new Set([300, TAG_STOCKS[stock].dotsPerInch])) {
      expect(await scanLabels(pdfBase64, TAG_STOCKS[stock], printed.length, dotsPerInch)).toEqual(expected);
    }
    expect(printed.map((tag) => tag.hasBarcode)).toEqual(expected.map(Boolean));
    expect(textOf(pdfBase64)).toEqual(expect.arrayContaining(unreadable));
  });
});

describe('sheets', () => {
  it('names a connected booth as the mall’s till does, and an independent one by its location', async () => {
    const { url, manager, vendor, boothId } = await openMall(await startServer());
    await manager.patch(`${url}/booths/${boothId}`, { label: 'Aisle C' });
    const own = await addBooth(vendor, { name: 'Mine', label: 'B12' });
    const itemIds = [await addItem(vendor, boothId), await addItem(vendor, own)];

    const { pdfBase64 } = (await vendor.post('/tags', { stock: 'roll', itemIds })).json<TagsReply>();

    expect(textOf(pdfBase64).join(' ')).toMatch(/Booth 7 · Aisle C.* B12/);
    expect(textOf(pdfBase64)).not.toContain('Mine');
  });

  it('fills Avery 5160 from the starting label, one tag a unit', async () => {
    const vendor = await vendorWith(await startServer(), [{ quantity: 30 }, {}]);
    const thirty = vendor.itemIds.slice(0, 1);
    const pricesPerPage = async (request: object) =>
      readPages((await vendor.print(request)).pdfBase64).map(
        ({ words }) => words.filter(({ text }) => text === '$25.00').length,
      );

    expect(await pricesPerPage({ itemIds: thirty })).toEqual([30]);
    expect(await pricesPerPage({})).toEqual([30, 1]);
    expect(await pricesPerPage({ itemIds: thirty, firstLabel: 2 })).toEqual([29, 1]);
    expect(await pricesPerPage({ onePerUnit: false })).toEqual([2]);
  });

  it('moves tags and the alignment page by the same offset', async () => {
    const vendor = await vendorWith(await startServer(), [{}]);
    for (const [url, word] of [
      ['/tags', 'Lamp'],
      ['/tags/alignment', '30'],
    ] as const) {
      const placeWith = async (offset?: object) => {
        const reply = await vendor.post(url, {
          stock: 'avery5160',
          itemIds: vendor.itemIds,
          firstLabel: 30,
          offset,
        });
        return readPages(reply.json<PdfReply>().pdfBase64)[0]?.words.find(({ text }) => text === word);
      };
      const { left = 0, top = 0 } = (await placeWith()) ?? {};
      expect([left > 409.5, top > 684]).toEqual([true, true]);
      expect(await placeWith({ rightMm: 2.54, downMm: -1.27 })).toMatchObject({
        left: expect.closeTo(left + 7.2),
        top: expect.closeTo(top - 3.6),
      });
    }
  });

  it('gives each roll tag a page of 162 × 90 points', async () => {
    const vendor = await vendorWith(await startServer(), [{ quantity: 2 }]);
    const pages = readPages((await vendor.print({ stock: 'roll' })).pdfBase64);
    expect(pages).toMatchObject(Array(2).fill({ width: 162, height: 90 }));
  });
});

describe('titles', () => {
  it('prints each script in its own letters, and says when one has no font', async () => {
    const titles = ['Étagère', 'Самовар', 'αγγείο', '景德镇龍', 'こけし', '청자', 'ชาม', 'कलश', '🧸'];
    const vendor = await vendorWith(
      await startServer(),
      [...titles, 'Urn தமிழ்'].map((title) => ({ title })),
    );

    const { pdfBase64, printed } = await vendor.print();

    expect(textOf(pdfBase64)).toEqual(expect.arrayContaining([...titles, 'Urn']));
    expect(printed.map((tag) => tag.hasAllLetters)).toEqual([...titles.map(() => true), false]);
  });

  it.each([
    { title: 'פמוט (זוג) 1920', leftToRight: ['1920', '(גוז)', 'טומפ'] },
    { title: 'Jug ورد ١٩٢٠', leftToRight: ['Jug', '١٩٢٠', 'درو'] },
  ])('orders the words and numbers of $title', async ({ title, leftToRight }) => {
    const vendor = await vendorWith(await startServer(), [{ title }]);
    const words = readPages((await vendor.print({ stock: 'roll' })).pdfBase64)[0]?.words ?? [];
    const heading = words.filter(({ top }) => top < 40).sort((a, b) => a.left - b.left);
    expect(heading.map(({ text }) => text)).toEqual([...leftToRight, '$25.00']);
  });

  it.each(TAG_STOCK_IDS)('keeps the longest title, price and SKU inside a label on %s', async (stock) => {
    const item = {
      title: 'Walnut sideboard WWWWWWWWWWWWWWWWWWWWWW '.repeat(3),
      priceCents: 999_999_999,
      sku: 'W'.repeat(40),
    };
    const vendor = await vendorWith(await startServer(), [item]);
    const words = readPages((await vendor.print({ stock })).pdfBase64)[0]?.words ?? [];

    const { margin, label } = TAG_STOCKS[stock];
    const outside = words.filter(
      ({ left, top, right, bottom }) =>
        left < margin.left ||
        top < margin.top ||
        right > margin.left + label.width ||
        bottom > margin.top + label.height,
    );
    expect(outside).toEqual([]);
    expect(words.map(({ text }) => text)).toEqual(
      expect.arrayContaining(['Walnut', expect.stringMatching(/…$/), '$9,999,999.99', item.sku, 'B12']),
    );
  });
});

describeOnEachEngine('asking for tags', (start) => {
  it("uses the account's currency, and leaves out items with no price or no stock", async () => {
    const vendor = await vendorWith(await start(), [
      { priceCents: 0 },
      { title: 'Vase', priceCents: 850 },
      {},
    ]);
    await vendor.patch(`/items/${vendor.itemIds[2]}`, { status: 'removed' });
    await sendBatch(vendor, [{ type: 'profile.update', id: vendor.id, currency: 'EUR' }]);

    const { pdfBase64, printed } = await vendor.print();

    expect(printed).toMatchObject([{ itemId: vendor.itemIds[1], priceCents: 850 }]);
    expect(textOf(pdfBase64)).toEqual(expect.arrayContaining(['Vase', '€8.50', 'B12']));
    expect((await vendor.ask({ itemIds: vendor.itemIds.slice(0, 1) })).json()).toMatchObject({
      code: 'nothing_to_tag',
    });
  });

  it('refuses too many tags, a label off the sheet, and items of another account', async () => {
    const server = await start();
    const vendor = await vendorWith(server, [{ quantity: 2001 }]);
    const other = await vendorWith(server, [], 'other@example.com');

    expect((await vendor.ask()).json()).toMatchObject({
      message: expect.stringContaining('Up to 2,000 tags'),
    });
    expect((await vendor.ask({ firstLabel: 31 })).json()).toMatchObject({ field: 'firstLabel' });
    expect((await vendor.ask({ offset: { rightMm: 6, downMm: 0 } })).json()).toMatchObject({
      field: 'offset.rightMm',
    });
    expect((await other.ask({ itemIds: vendor.itemIds })).statusCode).toBe(404);
    expect(
      (await server.signedOut.post('/tags', { stock: 'roll', itemIds: vendor.itemIds })).statusCode,
    ).toBe(401);
  });
});
