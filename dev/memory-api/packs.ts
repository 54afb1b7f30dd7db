import { createHash } from 'node:crypto';
import type { PackManifest, PackPart } from '@/lib/api/packs';
import type { Schemas } from '@/lib/api/types';
import { TILE_HEADER_BYTES } from '@/lib/offline/packs/parts';
import { type MemoryApi, MemoryApiError } from './core';

type TileCoordinates = [zoom: number, x: number, y: number];

export interface MemoryPack {
  manifest: PackManifest;
  contentsByChecksum: Map<string, Buffer>;
}

interface PackFields {
  country?: string;
  parks: Schemas['ParkDetail'][];
  /** Each becomes a part of its own, with its path as the image. */
  tiles?: TileCoordinates[];
}

const PARKS_PER_PART = 250;

const computeChecksum = (content: Buffer | string) =>
  createHash('sha256').update(content).digest('hex');

function encodeTile([zoom, x, y]: TileCoordinates): Buffer {
  const image = Buffer.from(`${zoom}/${x}/${y}`);
  const header = Buffer.alloc(TILE_HEADER_BYTES);
  header.writeUInt8(zoom, 0);
  header.writeUInt32BE(x, 1);
  header.writeUInt32BE(y, 5);
  header.writeUInt32BE(image.length, 9);
  return Buffer.concat([header, image]);
}

function encodeParks(parks: Schemas['ParkDetail'][]): Buffer[] {
  const packed = parks.map(({ visited, saved, status, latestCondition, ...park }) => park);
  return Array.from({ length: Math.ceil(packed.length / PARKS_PER_PART) }, (_, index) =>
    Buffer.from(JSON.stringify(packed.slice(index * PARKS_PER_PART, (index + 1) * PARKS_PER_PART))),
  );
}

export function createPack({
  country = 'US',
  parks,
  tiles = [[8, 43, 102]],
}: PackFields): MemoryPack {
  const contentsByChecksum = new Map<string, Buffer>();
  const addPart = (kind: PackPart['kind'], content: Buffer): PackPart => {
    const checksum = computeChecksum(content);
    contentsByChecksum.set(checksum, content);
    return { kind, checksum, bytes: content.length };
  };
  const parts = [
    ...encodeParks(parks).map((content) => addPart('parks', content)),
    ...tiles.map((tile) => addPart('tiles', encodeTile(tile))),
  ];
  const checksum = computeChecksum(parts.map((part) => part.checksum).join(''));
  const manifest = {
    country,
    version: checksum.slice(0, 16),
    checksum,
    parkCount: parks.length,
    bytes: parts.reduce((sum, part) => sum + part.bytes, 0),
    tileVersion: computeChecksum(tiles.join()).slice(0, 16),
    tileCount: tiles.length,
    maxZoom: Math.max(...tiles.map(([zoom]) => zoom)),
    parts,
  };
  return { manifest, contentsByChecksum };
}

export interface MemoryPackServer {
  packs: MemoryPack[];
  /** Runs before each part is answered; it may throw, wait or change the API. */
  beforePart?: (part: { index: number }) => unknown;
}

export function mountPacks(api: MemoryApi, packs: MemoryPack[]): MemoryPackServer {
  const server: MemoryPackServer = { packs };
  function getPack(country: string): MemoryPack {
    const pack = server.packs.find(({ manifest }) => manifest.country === country);
    if (!pack) throw new MemoryApiError(404, 'not_found');
    return pack;
  }

  api.on('get', '/offline-packs', () => ({ items: server.packs.map((pack) => pack.manifest) }));
  api.on('get', '/offline-packs/{country}', ({ path }) => getPack(path.country).manifest);
  api.on('get', '/offline-packs/{country}/parts/{checksum}', async ({ path }) => {
    const { manifest, contentsByChecksum } = getPack(path.country);
    const index = manifest.parts.findIndex(({ checksum }) => checksum === path.checksum);
    await server.beforePart?.({ index });
    const content = contentsByChecksum.get(path.checksum);
    if (!content) throw new MemoryApiError(404, 'not_found');
    return new Uint8Array(content).buffer;
  });
  api.on('get', '/park-marks', () => ({
    visitedParkIds: [],
    friendsVisitedParkIds: [],
    savedParkIds: [],
  }));
  return server;
}
