import type { Page } from '@playwright/test';
import type { DeviceState, PreviewConfig } from '../../dev/preview/previewConfig';
import { START_POSITION, START_TIME } from './settings';
import type { RiderFields, TestRider, TestServer } from './TestServer';

/** Drives the preview's stand-ins for the device. A change also holds across page loads. */
export class PreviewApp {
  private device: DeviceState = {
    position: START_POSITION,
    locationPermission: 'granted',
    isOffline: false,
  };
  private configScript?: { dispose(): Promise<void> };

  private constructor(
    readonly page: Page,
    private readonly server: TestServer,
  ) {}

  static async create(page: Page, server: TestServer): Promise<PreviewApp> {
    const app = new PreviewApp(page, server);
    await app.setDevice({});
    await app.setClock(START_TIME);
    return app;
  }

  /** Opens the app at the deep link `path`, signed in. A new handle becomes a new rider. */
  async signIn(handle: string, path = '/', fields?: RiderFields): Promise<TestRider> {
    const rider = await this.server.getOrCreateRider(handle, fields);
    await this.setStorageItem('rollcall.token', rider.token);
    await this.page.goto(path);
    return rider;
  }

  /** Writes to the preview's localStorage. It leaves the app: open a path afterwards. */
  async setStorageItem(key: string, value: string): Promise<void> {
    // Metro's status page shares the preview's origin and loads no bundle.
    await this.page.goto('/status');
    await this.page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  }

  /** Moves the clocks of the server and the browser. Both run on from `time`. */
  async setClock(time: string): Promise<void> {
    await this.server.setClock(time);
    await this.page.clock.setSystemTime(time);
  }

  /** `null` means that the device gets no fix. */
  setPosition(position: { lat: number; lng: number; accuracyMeters?: number } | null) {
    const { accuracyMeters = START_POSITION.accuracyMeters } = position ?? {};
    return this.setDevice({
      position: position && { lat: position.lat, lng: position.lng, accuracyMeters },
    });
  }

  setLocationPermission(locationPermission: DeviceState['locationPermission']) {
    return this.setDevice({ locationPermission });
  }

  /** Airplane mode: the device reports no connection, and every API request fails. */
  async setOffline(isOffline: boolean): Promise<void> {
    await this.setServerReachable(!isOffline);
    await this.setDevice({ isOffline });
  }

  /** Fails every API request while the device still reports a connection. */
  async setServerReachable(isReachable: boolean): Promise<void> {
    const pattern = `${this.server.url}/**`;
    if (isReachable) await this.page.unroute(pattern);
    else await this.page.route(pattern, (route) => route.abort('internetdisconnected'));
  }

  /** Answers the API paths that match `pathPattern` with a 500, to show an error state. */
  async failRequests(pathPattern: RegExp): Promise<void> {
    await this.page.route(this.matchApiPath(pathPattern), (route) =>
      route.fulfill({
        status: 500,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code: 'internal_error', message: 'Failure injected by a test', params: {} },
      }),
    );
  }

  /** Never answers the API paths that match `pathPattern`, to show a loading state. */
  async stallRequests(pathPattern: RegExp): Promise<void> {
    await this.page.route(this.matchApiPath(pathPattern), () => undefined);
  }

  private matchApiPath(pathPattern: RegExp) {
    return (url: URL) => url.origin === this.server.url && pathPattern.test(url.pathname);
  }

  private async setDevice(change: Partial<DeviceState>): Promise<void> {
    this.device = { ...this.device, ...change };
    const config: PreviewConfig = {
      apiUrl: this.server.url,
      hideControls: true,
      device: this.device,
    };
    await this.configScript?.dispose();
    this.configScript = await this.page.addInitScript((value) => {
      window.rollcallPreviewConfig = value;
    }, config);
    await this.page.evaluate((value) => window.rollcallPreview?.setDevice(value), change);
  }
}
