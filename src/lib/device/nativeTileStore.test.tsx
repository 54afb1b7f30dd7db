import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createPack } from '@dev/memory-api/packs';
import { createPark } from '@dev/memory-api/parks';
import { createPackFixture } from '@dev/testing/packFixture';
import { render, screen } from '@testing-library/react-native';
import { WORLD_REGION } from '@/lib/geo/region';
import { deletePack, downloadPack } from '@/lib/offline/packs/downloads';
import { NativeMapView } from './NativeMapView';
import { nativeTileStore } from './nativeTileStore';

// The space is percent-encoded in a URI, and must not be in the map's path.
const mockDocumentPath = mkdtempSync(join(tmpdir(), 'rollcall documents '));

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: ({ ref, ...props }: { ref: unknown }) => <View {...props} />,
    UrlTile: (props: object) => <View testID="tiles" {...props} />,
  };
});

jest.mock('expo-file-system', () => {
  const fs = require('node:fs');
  const path = require('node:path');
  class Entry {
    path: string;
    constructor(...segments: (string | Entry)[]) {
      this.path = path.join(...segments.map((part) => (part instanceof Entry ? part.path : part)));
    }
    get uri() {
      return `${require('node:url').pathToFileURL(this.path)}/`;
    }
    get name() {
      return path.basename(this.path);
    }
    get exists() {
      return fs.existsSync(this.path);
    }
    create = () => fs.mkdirSync(path.dirname(this.path), { recursive: true });
    write = (bytes: Uint8Array) => fs.writeFileSync(this.path, bytes);
    list = () => fs.readdirSync(this.path).map((name: string) => new Entry(this, name));
    delete = () => fs.rmSync(this.path, { recursive: true });
  }
  const Paths = {
    availableDiskSpace: 1e10,
    get document() {
      return mockDocumentPath;
    },
  };
  return { Directory: Entry, File: Entry, Paths };
});

const PACK = createPack({ parks: [createPark()], tiles: [[8, 43, 102]] });

afterAll(() => rmSync(mockDocumentPath, { recursive: true }));

test('the native map reads tiles where a download writes them', async () => {
  const { storage } = await createPackFixture(PACK, nativeTileStore);
  await downloadPack(storage, 'US');
  const tiles = { directory: nativeTileStore.getDirectory(PACK.manifest), maxZoom: 8 };

  render(
    <NativeMapView label="Map" targetRegion={WORLD_REGION} markers={[]} offlineTiles={tiles} />,
  );

  // react-native-maps opens {tileCachePath}/{z}/{x}/{y} on both platforms.
  const { tileCachePath } = screen.getByTestId('tiles').props;
  expect(readFileSync(`${tileCachePath}/8/43/102`, 'utf8')).toBe('8/43/102');
});

test('deleting a pack removes its directory', async () => {
  const { storage } = await createPackFixture(PACK, nativeTileStore);
  await downloadPack(storage, 'US');

  await deletePack(storage, 'US');

  expect(existsSync(nativeTileStore.getDirectory(PACK.manifest))).toBe(false);
});
