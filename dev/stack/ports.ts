const offset = Number(process.env.DEV_PORT_OFFSET ?? 0);

/** Ports of `npm run dev`. DEV_PORT_OFFSET shifts them all, for a second checkout. */
export const DEV_PORTS = {
  api: 8000 + offset,
  oidc: 8002 + offset,
  smtp: 8003 + offset,
  preview: 8081 + offset,
  phone: 8082 + offset,
};

/** Ports of the end-to-end tests. Each Playwright worker adds its index to `api`. */
export const TEST_PORTS = {
  api: 8010 + offset,
  oidc: 8030 + offset,
  smtp: 8031 + offset,
  bundler: 8083 + offset,
  preview: 8084 + offset,
};
