import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { PackPart } from '@/lib/api/packs';
import type { Schemas } from '@/lib/api/types';
import type { TileImage } from '@/lib/device/tileStore';
import type { StoredPark } from '../parks/rows';
import { PackError } from './PackError';

type PackedPark = Omit<Schemas['ParkDetail'], 'visited' | 'saved' | 'status' | 'latestCondition'>;

/** One byte of zoom, then x, y and the image's length as big-endian 32-bit integers. */
export const TILE_HEADER_BYTES = 13;

export async function verifyPart(part: PackPart, content: ArrayBuffer): Promise<void> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(content)));
  const checksum = Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  if (checksum !== part.checksum) {
    throw new PackError('pack_corrupt', `Part ${part.checksum} arrived with checksum ${checksum}.`);
  }
}

export function decodeTiles(content: ArrayBuffer): TileImage[] {
  const view = new DataView(content);
  const tiles: TileImage[] = [];
  let offset = 0;
  while (offset < content.byteLength) {
    const start = offset + TILE_HEADER_BYTES;
    const end = start + view.getUint32(offset + 9);
    tiles.push({
      zoom: view.getUint8(offset),
      x: view.getUint32(offset + 1),
      y: view.getUint32(offset + 5),
      bytes: new Uint8Array(content.slice(start, end)),
    });
    offset = end;
  }
  return tiles;
}

export function decodeParks(json: string): StoredPark[] {
  const parks: PackedPark[] = JSON.parse(json);
  return parks.map(({ admissionNote, hoursNote, photoCount, ...facts }) => ({
    facts,
    notes: { admissionNote, hoursNote, photoCount },
  }));
}
