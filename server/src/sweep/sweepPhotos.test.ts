import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { expect, test } from 'vitest';
import { photoForm, plainPicture } from '../photos/testing/pictures';
import { describeOnEachEngine } from '../testing/server';
import { sweepPhotos } from './sweepPhotos';

describeOnEachEngine('the photo sweep', (start) => {
  test('takes a photo only after a month with no item naming it', async () => {
    const { signIn, context, clock } = await start();
    const vendor = await signIn('vendor@example.com');
    const picture = await plainPicture(8, 8).jpeg().toBuffer();
    const upload = async (): Promise<string> =>
      (await vendor.post('/photos', photoForm(picture))).json().photoUrl;
    const photos = {
      cover: await upload(),
      second: await upload(),
      late: await upload(),
      stray: await upload(),
    };
    const [boothId, id] = [randomUUID(), randomUUID()];
    const lamp = { boothId, title: 'Lamp', priceCents: 2500 };
    await vendor.post('/booths', { id: boothId, name: 'Booth 12' });
    await vendor.post('/items', { ...lamp, id, photoUrl: photos.cover, morePhotoUrls: [photos.second] });
    await vendor.patch(`/items/${id}`, { status: 'removed' });

    async function leftAfter(days: number) {
      clock.now = addDays(clock.now, days);
      await sweepPhotos(context);
      const left = [];
      for (const [name, url] of Object.entries(photos))
        if ((await vendor.get(url)).statusCode === 200) left.push(name);
      return left;
    }
    expect(await leftAfter(0)).toHaveLength(4);
    expect(await leftAfter(29)).toHaveLength(4);
    await vendor.post('/items', { ...lamp, id: randomUUID(), photoUrl: photos.late });
    expect(await leftAfter(2)).toEqual(['cover', 'second', 'late']);
    expect(await context.db.selectFrom('photos').select('unnamed_since').execute()).toEqual(
      Array(3).fill({ unnamed_since: null }),
    );
  });
});
