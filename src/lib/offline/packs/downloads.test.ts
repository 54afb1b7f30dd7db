import { MemoryApiError } from '@dev/memory-api/core';
import { createPack } from '@dev/memory-api/packs';
import { createPark } from '@dev/memory-api/parks';
import { createMemoryTileStore } from '@dev/testing/memoryTileStore';
import { createPackFixture } from '@dev/testing/packFixture';
import { createParkStore } from '../parkStore';
import { clearParkCache } from '../parks/cache';
import { deletePack, discardDownload, downloadPack } from './downloads';

const COVE = createPark({ id: 'cove', name: 'The Cove', hoursNote: 'Noon to dusk' });
const STONER = createPark({ id: 'stoner', name: 'Stoner Plaza' });
const LODZ = createPark({ id: 'lodz', name: 'Łódź Bowl' });

const PACK = createPack({
  parks: [COVE, STONER],
  tiles: [
    [7, 21, 51],
    [8, 43, 102],
  ],
});
const PACK_WITH_NEW_PARKS = createPack({
  parks: [COVE, LODZ],
  tiles: [
    [7, 21, 51],
    [8, 43, 102],
  ],
});
const PACK_WITH_NEW_TILES = createPack({
  parks: [COVE, LODZ],
  tiles: [
    [8, 1, 1],
    [8, 2, 2],
  ],
});

async function createFixture() {
  const fixture = await createPackFixture(PACK, createMemoryTileStore());
  const { api, server, store, storage } = fixture;
  return {
    ...fixture,
    download: () => downloadPack(storage, 'US'),
    listNames: async () => (await store.listParks({})).items.map(({ name }) => name),
    listTiles: () => [...storage.tileStore.files.values()].map((bytes) => `${Buffer.from(bytes)}`),
    countPartRequests: () => api.requests.filter(({ url }) => url.includes('/parts/')).length,
    async downloadUntilLastPart() {
      server.beforePart = ({ index }) => {
        if (index === 2) throw new MemoryApiError(503, 'service_unavailable');
      };
      await expect(downloadPack(storage, 'US')).rejects.toMatchObject({ status: 503 });
      server.beforePart = undefined;
    },
  };
}

test('a downloaded park opens with its notes', async () => {
  const { download, store } = await createFixture();

  await download();

  expect(await store.getPark('cove')).toEqual(COVE);
});

test('progress rises from 0 to 1', async () => {
  const { storage } = await createFixture();
  const values: number[] = [];

  await downloadPack(storage, 'US', { onProgress: (progress) => values.push(progress) });

  expect(values).toEqual([0, ...values.slice(1, -1).sort(), 1]);
});

test('an interrupted download shows no parks', async () => {
  const { downloadUntilLastPart, listNames } = await createFixture();

  await downloadUntilLastPart();

  expect(await listNames()).toEqual([]);
});

test('resuming fetches only the missing part', async () => {
  const { api, download, downloadUntilLastPart, countPartRequests } = await createFixture();
  await downloadUntilLastPart();
  api.requests.length = 0;

  await download();

  expect(countPartRequests()).toBe(1);
});

test('resuming after the server rebuilt the pack keeps nothing of the old one', async () => {
  const { server, download, downloadUntilLastPart, listNames, listTiles } = await createFixture();
  await downloadUntilLastPart();
  server.packs = [PACK_WITH_NEW_TILES];

  await download();

  expect([await listNames(), listTiles()]).toEqual([
    ['Łódź Bowl', 'The Cove'],
    ['8/1/1', '8/2/2'],
  ]);
});

test('an update adds and removes parks, and reuses unchanged tiles', async () => {
  const { api, server, download, listNames, countPartRequests } = await createFixture();
  await download();
  server.packs = [PACK_WITH_NEW_PARKS];
  api.requests.length = 0;

  await download();

  expect([await listNames(), countPartRequests()]).toEqual([['Łódź Bowl', 'The Cove'], 1]);
});

test('an update with new tiles deletes the old ones', async () => {
  const { server, download, listTiles } = await createFixture();
  await download();
  server.packs = [PACK_WITH_NEW_TILES];

  await download();

  expect(listTiles()).toEqual(['8/1/1', '8/2/2']);
});

test('a failed update leaves the previous parks', async () => {
  const { server, download, downloadUntilLastPart, listNames } = await createFixture();
  await download();
  server.packs = [PACK_WITH_NEW_TILES];

  await downloadUntilLastPart();

  expect(await listNames()).toEqual(['Stoner Plaza', 'The Cove']);
});

test('a cancelled update leaves only the previous tiles', async () => {
  const { server, storage, download, downloadUntilLastPart, listTiles } = await createFixture();
  await download();
  server.packs = [PACK_WITH_NEW_TILES];
  await downloadUntilLastPart();

  await discardDownload(storage, 'US');

  expect(listTiles()).toEqual(['7/21/51', '8/43/102']);
});

test('a download that is cancelled while its last tiles are written installs nothing', async () => {
  const pack = createPack({ parks: [COVE] });
  const { storage, store } = await createPackFixture(pack, createMemoryTileStore());
  const controller = new AbortController();
  storage.tileStore.writeTiles = async () => controller.abort();

  await expect(downloadPack(storage, 'US', { signal: controller.signal })).rejects.toThrow();

  expect(await store.getPark('cove')).toBeNull();
});

test('a part with the wrong checksum is refused', async () => {
  const { api, download } = await createFixture();
  api.on('get', '/offline-packs/{country}/parts/{checksum}', () => new ArrayBuffer(8));

  await expect(download()).rejects.toMatchObject({ code: 'pack_corrupt' });
});

test('too little storage stops the download before its first part', async () => {
  const { storage, download, countPartRequests } = await createFixture();
  storage.tileStore.availableBytes = 1000;

  await expect(download()).rejects.toMatchObject({ code: 'pack_storage_full' });

  expect(countPartRequests()).toBe(0);
});

test('deleting a pack removes its tiles and parks, except the recently viewed', async () => {
  const { storage, store, download, listNames, listTiles } = await createFixture();
  await download();
  await store.cacheViewedPark(COVE);

  await deletePack(storage, 'US');

  expect([await listNames(), listTiles()]).toEqual([['The Cove'], []]);
});

test('without Pro, a pack cannot be read', async () => {
  const { storage, download } = await createFixture();
  await download();

  const lockedStore = createParkStore({ database: storage.database, canOpenPacks: false });

  expect(await lockedStore.getPark('cove')).toBeNull();
  expect((await lockedStore.countParks({})).count).toBe(0);
});

test('a pack outlasts sign-out', async () => {
  const { storage, download, listNames } = await createFixture();
  await download();

  await clearParkCache(storage.database);

  expect(await listNames()).toHaveLength(2);
});
