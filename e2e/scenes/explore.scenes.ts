import type { Page } from '@playwright/test';
import { getButton } from '../support/buttons';
import { defineScenes, type Scene } from '../support/defineScenes';
import { chooseOption, getParkCards, searchParks } from '../support/explore';
import { expect } from '../support/fixtures';

/** Among the longest park names in OpenStreetMap, in five scripts. */
const LONG_NAMES = [
  'Jugend- und Kommunikationszentrum der Stadt Bühl - Komm (Scaterhalle)',
  'Бетонный скейтпарк и асфальтовый памптрек на Лыбеском бульваре',
  '有明アーバンスポーツパーク スケートボード施設',
  'پیست اسکیت و تراپ اسکیت آزادی',
  'סקייט פארק בית אריה',
];
const LONG_HOURS_NOTE =
  'Nov 7-Mar 13 Mo,We,Fr 15:30-17:00; Nov 7-Mar 13 Sa-Su 12:00-19:00; Jun 6-Aug 8 12:00-19:00';

type Json = Record<string, unknown>;

/** Passes the JSON of each API response whose path matches `pathPattern` through `transform`. */
async function rewriteResponses(page: Page, pathPattern: RegExp, transform: (json: Json) => Json) {
  await page.route(
    (url) => pathPattern.test(url.pathname),
    async (route) => {
      if (route.request().isNavigationRequest()) return route.fallback();
      const response = await route.fetch();
      return route.fulfill({ response, json: transform(await response.json()) });
    },
  );
}

const showList: Scene = async ({ app, page }) => {
  await app.signIn('pro');
  await expect(page.getByText(/parks · /)).toBeVisible();
};

const showMap: Scene = async (fixtures) => {
  await showList(fixtures);
  await fixtures.page.getByRole('tab', { name: 'Map' }).click();
  await expect(fixtures.page.getByRole('img', { name: 'You are here' })).toBeVisible();
};

const showFilters: Scene = async (fixtures) => {
  await showList(fixtures);
  await getButton(fixtures.page, 'Filters').click();
  await expect(fixtures.page.getByRole('button', { name: /^Show \d+/ })).toBeVisible();
};

function showPark(name: string, overrides: Json = {}): Scene {
  return async ({ app, page, server }) => {
    const { id } = await server.findPark(name);
    await rewriteResponses(page, new RegExp(`^/parks/${id}$`), (park) => ({
      ...park,
      ...overrides,
    }));
    await app.signIn('pro', `/parks/${id}`);
    await expect(getButton(page, 'Directions')).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  };
}

defineScenes('explore', {
  list: showList,
  'list-loading': async ({ app, page }) => {
    await app.stallRequests(/^\/parks/);
    await app.signIn('free');
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  },
  'list-error': async ({ app, page }) => {
    await app.failRequests(/^\/parks/);
    await app.signIn('free');
    await expect(page.getByText('That didn’t load')).toBeVisible();
  },
  'list-offline': async (fixtures) => {
    await showList(fixtures);
    await fixtures.app.setOffline(true);
    await getButton(fixtures.page, 'Free').click();
    await expect(fixtures.page.getByText(/downloaded to this phone/)).toBeVisible();
  },
  'list-location-denied': async (fixtures) => {
    await fixtures.app.setLocationPermission('denied');
    await showList(fixtures);
  },
  'list-long-names': async (fixtures) => {
    await rewriteResponses(fixtures.page, /^\/parks$/, (page) => ({
      items: LONG_NAMES.map((name, index) => ({ ...(page.items as Json[])[index], name })),
      nextCursor: null,
    }));
    await showList(fixtures);
  },
  'list-unknown-offer': async (fixtures) => {
    const { page } = fixtures;
    await showList(fixtures);
    await searchParks(page, 'plaza');
    await page.keyboard.press('Enter');
    await getButton(page, 'Kid-friendly').click();
    await expect(getButton(page, 'Show them')).toBeVisible();
  },
  'list-unconfirmed': async (fixtures) => {
    await showList(fixtures);
    await searchParks(fixtures.page, 'El Segundo');
    await fixtures.page.keyboard.press('Enter');
    await getButton(fixtures.page, 'Free').click();
    await expect(fixtures.page.getByText(/^No confirmed match yet/)).toBeVisible();
  },
  search: async (fixtures) => {
    await showList(fixtures);
    await searchParks(fixtures.page, 'san');
    await expect(fixtures.page.getByRole('heading', { name: 'Places' })).toBeVisible();
  },
  'search-state': async (fixtures) => {
    await showList(fixtures);
    await searchParks(fixtures.page, 'California');
    await expect(getButton(fixtures.page, /^California/)).toBeVisible();
    await expect(getParkCards(fixtures.page)).toHaveCount(0);
  },
  'search-shortened': async (fixtures) => {
    await showList(fixtures);
    await searchParks(fixtures.page, 'Paris France');
    await expect(getButton(fixtures.page, /^Paris/)).toBeVisible();
  },
  'search-empty': async (fixtures) => {
    await showList(fixtures);
    await searchParks(fixtures.page, 'qqqzzz');
    await expect(fixtures.page.getByText('No parks found')).toBeVisible();
  },
  'search-recent': async (fixtures) => {
    const { page } = fixtures;
    await showPark('Stoner')(fixtures);
    await getButton(page, 'Back').click();
    await page.getByRole('searchbox').focus();
    await expect(page.getByText('Recently viewed')).toBeVisible();
  },
  filters: async (fixtures) => {
    const { page } = fixtures;
    await showFilters(fixtures);
    await chooseOption(page, 'Country', 'United States');
    await chooseOption(page, 'State', 'California');
    await chooseOption(page, 'City', 'Los Angeles');
    await page.getByRole('checkbox', { name: 'Bowl' }).click();
    await page.getByRole('checkbox', { name: 'Concrete' }).click();
    await page.getByRole('switch', { name: 'Free admission' }).click();
    await expect(page.getByRole('button', { name: /^Show \d+/ })).toBeVisible();
  },
  'filters-country': async (fixtures) => {
    await showFilters(fixtures);
    await getButton(fixtures.page, 'Country, Any').click();
    await expect(fixtures.page.getByRole('radio', { name: /Australia/ })).toBeVisible();
  },
  map: async (fixtures) => {
    await showMap(fixtures);
    await fixtures.page.getByRole('button', { name: /^Venice Beach Skatepark/ }).click();
    await expect(getParkCards(fixtures.page)).toBeVisible();
  },
  'map-country': async (fixtures) => {
    const { app, page } = fixtures;
    await app.setLocationPermission('denied');
    await showList(fixtures);
    await page.getByRole('tab', { name: 'Map' }).click();
    await expect(page.getByRole('button', { name: /zoom in/ }).first()).toBeVisible();
  },
  park: showPark('Venice Beach'),
  'park-scrolled': async (fixtures) => {
    await showPark('The Cove')(fixtures);
    await fixtures.page.getByText(/OpenStreetMap/).scrollIntoViewIfNeeded();
  },
  'park-unknown-facts': showPark('宮下公園', { surface: null, admission: null, features: [] }),
  'park-long-name': showPark('Stoner', { name: LONG_NAMES[0], hoursNote: LONG_HOURS_NOTE }),
  'park-closed': showPark('Culver City', { status: 'closed' }),
  'park-menu': async (fixtures) => {
    await showPark('Venice Beach')(fixtures);
    await getButton(fixtures.page, 'More').click();
    await expect(getButton(fixtures.page, 'Share')).toBeVisible();
  },
  'park-loading': async ({ app, page, server }) => {
    const { id } = await server.findPark('Venice Beach');
    await app.stallRequests(/^\/parks\//);
    await app.signIn('free', `/parks/${id}`);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  },
  'park-missing': async ({ app, page }) => {
    await app.signIn('free', '/parks/00000000-0000-4000-8000-000000000000');
    await expect(page.getByText('Park not found')).toBeVisible();
  },
  saved: async ({ app, page, server }) => {
    for (const name of ['MACBA', 'Mar Bella', 'Southbank', '駒沢公園']) {
      const { id } = await server.findPark(name);
      await server.sendAs('traveller', 'PUT', `/saved-parks/${id}`);
    }
    await app.signIn('traveller', '/saved-parks');
    await expect(page.getByText('MACBA')).toBeVisible();
  },
  'saved-empty': async ({ app, page }) => {
    await app.signIn('traveller', '/saved-parks');
    await expect(page.getByText('Nothing saved yet')).toBeVisible();
  },
});
