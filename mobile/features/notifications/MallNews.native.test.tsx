import { afterEach, expect, test } from '@jest/globals';
import type { PairingCode } from '@booth/core/mall/wire';
import type { SyncPage } from '@booth/core/wire';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { serverUrl } from '@/lib/device/serverUrl';
import { createHttp, type Reply } from '@/services/http';
import { tray } from '@/testing/notifications';
import { closeApp, installAndSignIn, openApp, tap, type } from '@/testing/phone';

afterEach(closeApp);

async function accepted<Data>(request: Promise<Reply<Data>>): Promise<Data> {
  const reply = await request;
  if (!reply.ok) throw new Error(reply.message);
  return reply.data;
}

/** A new booth at the demo's mall, with its pairing code and a way to record its sales. */
async function newMallBooth() {
  const http = createHttp({ baseUrl: serverUrl, fetch, token: process.env.DEMO_MANAGER_TOKEN });
  const mall = `/malls/${(await accepted(http<SyncPage>('GET', '/sync'))).memberships[0]?.mallId}`;
  const boothId = randomUUID();
  await accepted(http('POST', `${mall}/booths`, { body: { id: boothId, name: 'East' } }));
  const { code } = await accepted(
    http<PairingCode>('POST', `${mall}/pairing-codes`, { body: { boothIds: [boothId] } }),
  );
  async function sell(freeTitle: string) {
    const id = randomUUID();
    await accepted(
      http('POST', '/sales', {
        body: { id, boothId, freeTitle, priceCents: 2500, soldAt: new Date().toISOString() },
      }),
    );
    return id;
  }
  return { code, sell };
}

const expectCelebration = (title: string) =>
  waitFor(() => expect(within(screen.getByTestId('sold-card')).getByText(title)).toBeTruthy());

test('Check 7: a mall sale raises one notification, whose tap opens its celebration, from a cold start too', async () => {
  const { code, sell } = await newMallBooth();
  await installAndSignIn();
  await tap(/Connect to a mall/);
  await type('Pairing code', code);
  await tap('Connect');
  await tap('Continue');
  // Saving starts a sync behind the one that opened the app, so the sale below arrives while it is open.
  await tap('Add item');
  fireEvent.press(await screen.findByRole('radio', { name: /^East/ }));
  await type('Title', 'Oak stool');
  await type('Price', '25');
  await tap('Save');
  await screen.findByRole('button', { name: /^Oak stool/ });
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());

  await sell('Milk glass vase');
  await waitFor(() => expect(tray.shown).toHaveLength(1));
  expect(tray.shown[0]?.content.body).toMatch(/^Milk glass vase sold for \$25\.00/);
  act(() => tray.tap(tray.shown[0]!));
  await expectCelebration('Milk glass vase');
  await tap('Done');

  closeApp();
  const data = { notificationId: randomUUID(), type: 'sale', refId: await sell('Tin sign') };
  await sell('Not the one tapped');
  tray.tap({ content: { data }, trigger: null });
  openApp();
  await expectCelebration('Tin sign');
  expect(tray.shown).toHaveLength(1);
});
