import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { addDays, format, previousSunday } from 'date-fns';

import { test } from './support/fixtures';
import type { SimulatedModule } from './support/panel';
import type { Phone } from './support/phone';
import { waitForRendering } from './support/rendering';

const PAGE_SIZE = 50;
const MINUTE_MS = 60_000;

/** Returns the times of the new events, newest first. */
async function createThreePages(module: SimulatedModule) {
  const now = Date.now();
  const times = Array.from({ length: 3 * PAGE_SIZE - 10 }, (_, index) =>
    new Date(now - (index + 1) * MINUTE_MS).toISOString(),
  );
  await module.createInputEvents(1, times);
  return times;
}

async function openInputHistory(phone: Phone, module: SimulatedModule) {
  await phone.openDashboard(module);
  await phone.tap('History');
  await expect(phone.getText('Device connected')).toBeVisible();
  await phone.tap('Inputs');
  await expect(phone.getText('Device connected')).toBeHidden();
  await expect(phone.getText('Input 1 – ON')).toBeVisible();
}

/** Lists the rows in the viewport from top to bottom. The list recycles elements, so DOM order says nothing. */
function listVisibleRows({ page }: Phone) {
  return page.getByTestId('event-row').evaluateAll((rows) =>
    rows
      .map((row) => ({
        time: row.textContent.slice(-8),
        top: row.getBoundingClientRect().top,
      }))
      .filter(({ top }) => top >= 0 && top < innerHeight)
      .sort((first, second) => first.top - second.top),
  );
}

async function listVisibleTimes(phone: Phone) {
  return (await listVisibleRows(phone)).map((row) => row.time);
}

async function scrollList({ page }: Phone, distance: number) {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
}

test('scrolling through three pages skips and repeats no event', async ({
  owner,
  module,
  openApp,
}) => {
  const expectedTimes = (await createThreePages(module)).map((time) => time.slice(11, 19));
  const phone = await openApp(owner);
  await openInputHistory(phone, module);
  const seenTimes = new Set<string>();

  while (!seenTimes.has(expectedTimes.at(-1) ?? '')) {
    await waitForRendering(phone.page);
    const times = await listVisibleTimes(phone);
    expect(expectedTimes.join()).toContain(times.join());
    times.forEach((time) => seenTimes.add(time));
    await scrollList(phone, 500);
  }

  expect([...seenTimes]).toEqual(expectedTimes);
});

test('a live event does not move a scrolled list', async ({ owner, module, openApp }) => {
  await createThreePages(module);
  const phone = await openApp(owner);
  await openInputHistory(phone, module);
  await scrollList(phone, 1200);
  await expect(phone.page.getByTestId('last-operator')).not.toBeInViewport();
  await waitForRendering(phone.page);
  // Rows have fractional heights and a scroll offset does not. A precision of -1 allows under 5 px.
  const rowsBefore = (await listVisibleRows(phone)).map(({ time, top }) => ({
    time,
    top: expect.closeTo(top, -1),
  }));

  await module.setInput(2, true);

  await phone.expectCacheToHold('Input 2 – ON');
  await expect.poll(() => listVisibleRows(phone)).toEqual(rowsBefore);
  await scrollList(phone, -3000);
  await expect(phone.getText('Input 2 – ON')).toBeInViewport();
});

test.describe('in Berlin, filtered to the day on which summer time ends', () => {
  // Next year's, so that the day is never older than the 90 days that the server keeps.
  const date = previousSunday(new Date(new Date().getFullYear() + 1, 10, 1, 12));
  const day = format(date, 'yyyy-MM-dd');
  const timesOfDay = ['23:50:00+01:00', '02:30:00+01:00', '02:30:00+02:00', '00:10:00+02:00'];
  let phone: Phone;

  test.use({ timezoneId: 'Europe/Berlin' });

  test.beforeEach(async ({ owner, module, openApp }) => {
    await module.createInputEvents(1, [
      `${format(addDays(date, 1), 'yyyy-MM-dd')}T00:10:00+01:00`,
      ...timesOfDay.map((time) => `${day}T${time}`),
      `${format(addDays(date, -1), 'yyyy-MM-dd')}T23:50:00+02:00`,
    ]);
    phone = await openApp(owner, { clockTime: addDays(date, 2) });
    await openInputHistory(phone, module);
    await phone.tap('Last 90 days');
    await phone.tap('Choose dates', 'radio');
    await phone.fillField('To', day);
    await phone.fillField('From', day);
    await phone.tap('Show these dates');
  });

  test('History lists its 25 hours in order', async () => {
    const expectedTimes = ['23:50:00', '02:30:00', '02:30:00', '00:10:00'];

    await expect.poll(() => listVisibleTimes(phone)).toEqual(expectedTimes);
  });

  test('exported times carry their offset', async () => {
    const download = phone.page.waitForEvent('download');

    await phone.tap('Export as CSV');

    const csv = await readFile(await (await download).path(), 'utf8');
    const times = [...csv.matchAll(/^"[\d-]+.([\d:]+)[.\d]*(\+[\d:]+)"/gm)];
    expect(times.map(([, time, offset]) => `${time}${offset}`)).toEqual(timesOfDay);
  });
});
