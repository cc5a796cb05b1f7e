import { expect, test } from 'vitest';
import { createFacility } from '../facilities';
import { createGift, createUserWithPoints, getPointBalance } from '../rewards';
import { startTestServer } from '../server';
import { createEmail } from '../sign-in';
import { startDatabaseProxy, startTcpServer } from '../tcp-proxy';
import { startServerForFile } from '../vitest-server';

const UNAVAILABLE = { status: 503, body: { error: { code: 'service_unavailable' } } };

const healthyServer = await startServerForFile();
const { DATABASE_URL } = healthyServer.settings;
const facility = await createFacility(healthyServer);

// These tests wait for the production timeouts, so they run concurrently.
async function startProxiedServer({ onTestFinished }) {
  const proxy = await startDatabaseProxy(DATABASE_URL);
  const server = await startTestServer({ env: { DATABASE_URL: proxy.url } });
  onTestFinished(() => {
    proxy.stop();
    return server.stop();
  });
  return { proxy, server, member: await createUserWithPoints(server, 100) };
}

const DATABASE_OUTAGES = [
  {
    name: 'refuses connections',
    startOutage: (proxy) => proxy.stop(),
    endOutage: (proxy) => proxy.restart(),
  },
  {
    name: 'stalls',
    startOutage: (proxy) => proxy.stallConnections(),
    endOutage: (proxy) => proxy.stopStalling(),
  },
];

function trickleReply(socket) {
  socket.write('220 ready\r\n');
  socket.once('data', () => {
    const timer = setInterval(() => socket.write('250-wait\r\n'), 200);
    socket.on('close', () => clearInterval(timer));
  });
}

test.concurrent.for([
  { name: 'never greets', handleConnection: () => undefined },
  { name: 'trickles its reply', handleConnection: trickleReply },
  { name: 'drops connections', handleConnection: (socket) => socket.destroy() },
])('a sign-in code request fails when SMTP $name', async ({ handleConnection }, context) => {
  const smtpServer = await startTcpServer(handleConnection);
  const server = await startTestServer({
    env: { DATABASE_URL, SMTP_URL: `smtp://127.0.0.1:${smtpServer.port}` },
  });
  context.onTestFinished(() => {
    smtpServer.stop();
    return server.stop();
  });

  const response = await server.guest.post('/v1/auth/code', { email: createEmail() });

  expect(response).toMatchObject({ status: 503, body: { error: { code: 'mail_failed' } } });
});

test.concurrent.for(DATABASE_OUTAGES)(
  'calls get 503 while PostgreSQL $name, and succeed afterwards',
  async ({ startOutage, endOutage }, context) => {
    const { proxy, member } = await startProxiedServer(context);
    await member.get('/v1/me');
    startOutage(proxy);

    // More requests than the pool has connections.
    const responses = await Promise.all(Array.from({ length: 25 }, () => member.get('/v1/me')));
    for (const response of responses) expect(response).toMatchObject(UNAVAILABLE);

    await endOutage(proxy);
    expect(await getPointBalance(member)).toBe(100);
  },
);

test.concurrent('a redemption that stalls midway gets 503 and spends nothing', async (context) => {
  const { proxy, server, member } = await startProxiedServer(context);
  const gift = await createGift(server);
  proxy.stallConnections('insert into "point_entries"');

  expect(await member.post(`/v1/gifts/${gift.id}/orders`)).toMatchObject(UNAVAILABLE);

  expect((await member.get('/v1/me/orders')).body.items).toEqual([]);
  expect(await getPointBalance(member)).toBe(100);
});

test.concurrent.for(DATABASE_OUTAGES)(
  'search keeps serving while PostgreSQL $name',
  async ({ startOutage }, context) => {
    const { proxy, server } = await startProxiedServer(context);
    startOutage(proxy);

    const { body } = await server.guest.get(
      `/v1/facilities?lat=${facility.lat}&lng=${facility.lng}`,
    );

    expect(body.items).toMatchObject([{ id: facility.id }]);
  },
);
