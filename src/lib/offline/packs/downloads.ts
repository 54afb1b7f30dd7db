import { type PackManifest, type PackPart, packsApi } from '@/lib/api/packs';
import type { Database } from '@/lib/device/database';
import type { TileStore } from '@/lib/device/tileStore';
import { PackError } from './PackError';
import {
  deletePartialPack,
  installPack,
  listInstalledPacks,
  listPartialPacks,
  savePart,
  savePartialPack,
  sumBytes,
  uninstallPack,
} from './packTables';
import { decodeTiles, verifyPart } from './parts';

export interface PackStorage {
  database: Database;
  tileStore: TileStore;
}

interface DownloadOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Small files fill whole blocks, and parks are stored twice while they are installed. */
const DISK_BYTES_PER_PACK_BYTE = 2;
/** Left free for check-ins and photos. */
const RESERVED_BYTES = 20_000_000;

/** Downloads the parts that the device lacks, then installs the pack. A new call resumes. */
export async function downloadPack(
  storage: PackStorage,
  country: string,
  { signal, onProgress }: DownloadOptions = {},
): Promise<void> {
  const manifest = await packsApi.getManifest(country, signal);
  const missingParts = await beginDownload(storage, manifest);

  for (const [index, part] of missingParts.entries()) {
    const remainingParts = missingParts.slice(index);
    onProgress?.(1 - sumBytes(remainingParts) / manifest.bytes);
    await requireSpace(storage, remainingParts);
    await downloadPart(storage, manifest, part, signal);
  }
  if (signal?.aborted) throw new Error(`The download of pack ${country} was aborted.`);
  onProgress?.(1);
  await installPack(storage.database, manifest);
  await storage.tileStore.deleteTiles(country, manifest.tileVersion);
}

/** Deletes what an unfinished download saved. An installed pack stays. */
export async function discardDownload(storage: PackStorage, country: string): Promise<void> {
  const installed = findPack(await listInstalledPacks(storage.database), country);
  await deletePartialPack(storage.database, country);
  await storage.tileStore.deleteTiles(country, installed?.tileVersion);
}

export async function deletePack(storage: PackStorage, country: string): Promise<void> {
  await uninstallPack(storage.database, country);
  await storage.tileStore.deleteTiles(country);
}

export async function deleteAllPacks(storage: PackStorage): Promise<void> {
  const { database } = storage;
  const packs = [...(await listInstalledPacks(database)), ...(await listPartialPacks(database))];
  for (const { country } of packs) {
    await deletePack(storage, country);
  }
}

export function findPack<Pack extends { country: string }>(
  packs: readonly Pack[],
  country: string | null | undefined,
): Pack | undefined {
  return packs.find((pack) => pack.country === country);
}

/** Records the download, keeps what is still valid on the device, and returns the other parts. */
async function beginDownload(storage: PackStorage, manifest: PackManifest): Promise<PackPart[]> {
  const { database } = storage;
  const { country, tileVersion } = manifest;
  const earlier = findPack(await listPartialPacks(database), country);
  if (earlier && earlier.tileVersion !== tileVersion) {
    await discardDownload(storage, country);
  }
  await savePartialPack(database, manifest);

  if (findPack(await listInstalledPacks(database), country)?.tileVersion === tileVersion) {
    for (const { checksum } of manifest.parts.filter(({ kind }) => kind === 'tiles')) {
      await savePart(database, country, checksum);
    }
  }
  return findPack(await listPartialPacks(database), country)?.missingParts ?? [];
}

async function requireSpace({ tileStore }: PackStorage, parts: PackPart[]): Promise<void> {
  const requiredBytes = sumBytes(parts) * DISK_BYTES_PER_PACK_BYTE + RESERVED_BYTES;
  const missingBytes = requiredBytes - (await tileStore.getAvailableBytes());
  if (missingBytes > 0) {
    const message = `The pack needs ${missingBytes} more bytes of free storage.`;
    throw new PackError('pack_storage_full', message, missingBytes);
  }
}

async function downloadPart(
  { database, tileStore }: PackStorage,
  manifest: PackManifest,
  part: PackPart,
  signal?: AbortSignal,
): Promise<void> {
  const content = await packsApi.getPart(manifest.country, part.checksum, signal);
  await verifyPart(part, content);
  if (part.kind === 'tiles') {
    await tileStore.writeTiles(manifest, decodeTiles(content));
  }
  const parksJson = part.kind === 'parks' ? new Uint8Array(content) : null;
  await savePart(database, manifest.country, part.checksum, parksJson);
}
