import { createServer } from 'node:http';
import { LOOPBACK_ADDRESS } from '../../dev/stack/environment';
import { TEST_PORTS } from '../../dev/stack/ports';

const BUNDLER_URL = `http://${LOOPBACK_ADDRESS}:${TEST_PORTS.bundler}`;

interface CachedResponse {
  status: number;
  contentType: string;
  body: Buffer;
}

const responses = new Map<string, Promise<CachedResponse>>();

async function fetchFromBundler(path: string): Promise<CachedResponse> {
  const response = await fetch(BUNDLER_URL + path);
  return {
    status: response.status,
    contentType: response.headers.get('Content-Type') ?? 'text/plain',
    body: Buffer.from(await response.arrayBuffer()),
  };
}

function getResponse(path: string): Promise<CachedResponse> {
  const response = responses.get(path) ?? fetchFromBundler(path);
  responses.set(path, response);
  return response;
}

/** Builds the bundle before the first test's timeout starts, and reports a compile error once. */
async function buildBundle(): Promise<void> {
  const html = String((await getResponse('/')).body);
  const bundlePath = html.match(/<script src="([^"]+\.bundle[^"]*)"/)?.[1];
  if (!bundlePath) throw new Error(`The page at ${BUNDLER_URL} names no bundle:\n${html}`);
  const { status, body } = await getResponse(bundlePath);
  if (status !== 200) throw new Error(`The preview failed to build:\n${body.subarray(0, 2000)}`);
}

/** Serves the preview from a cache, because Metro takes a second to serialize each response. */
export default async function servePreview(): Promise<() => void> {
  await buildBundle();
  const server = createServer(async (request, response) => {
    const { status, contentType, body } = await getResponse(request.url ?? '/');
    response.writeHead(status, { 'Content-Type': contentType }).end(body);
  }).listen(TEST_PORTS.preview, LOOPBACK_ADDRESS);
  return () => server.close();
}
