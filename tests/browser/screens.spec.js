import { expect, STOP, test } from './app';

const BLUE = '#1565d8';
const NORTH_SOUTH = /^#D62821$/i;
const EAST_WEST = /^#189E4A$/i;

test('Check 8: a station has a bar for each slot left, and the quietest is highlighted', async ({ app, page, standIn }) => {
    await app.startAt('2027-01-06T21:10:00+08:00');
    const Interval = [['20:30', 'l'], ['21:00', 'h'], ['21:30', 'm'], ['22:00', 'l'], ['22:30', 'm'], ['23:00', 'l'], ['23:30', 'm']]
        .map(([time, CrowdLevel]) => ({ Start: `2027-01-06T${time}:00+08:00`, CrowdLevel }));
    standIn.set({ replies: { PCDForecast: { value: [{ Stations: [{ Station: 'NS16', Interval }] }] } } });
    await app.open('/station/NS16');

    await expect(page.getByRole('heading', { name: 'Ang Mo Kio' })).toBeVisible();
    await expect(page.getByTestId('forecast-slot')).toHaveCount(6);
    await expect(page.getByText('Quietest at 22:00, until 22:30')).toBeVisible();

    const middle = async target => target.boundingBox().then(({ x, width }) => x + width / 2);
    expect(await middle(page.getByTestId('quietest-slot'))).toBeCloseTo(await middle(page.getByTestId('forecast-slot').nth(2)), 0);
    expect(new Set(standIn.requests.map(({ query }) => query.TrainLine).filter(Boolean))).toEqual(new Set(['NSL']));
});

test('Nearby lists stations within a kilometre, with their lines and crowd levels', async ({ app, page }) => {
    await app.open();
    await expect(app.nearest.getByTestId('service-row')).toHaveCount(13);
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 1600);

    const station = page.getByRole('button', { name: /^City Hall \d+ m/ });
    await expect(station).toContainText(/NS25(Not crowded|Moderate|Crowded)/);
    await station.click();
    await expect(page.getByRole('heading', { name: 'North-South Line' })).toBeVisible();
});

test('Check 9: from zoom 15, stops are blue, an interchange has both colours, and a tap opens the card', async ({ app, page }) => {
    await app.open('/map');
    const stop = app.button(`Bus stop City Hall Stn, ${STOP}`);
    const slices = page.getByRole('button', { name: /^City Hall station/ }).locator('path');

    await expect(stop).toBeVisible();
    for (let zoom = 17; zoom > 14; zoom--) await app.button('Zoom out').click();
    await expect(page.getByText('Zoom in to see stops')).toBeVisible();
    await expect(stop).toHaveCount(0);

    await app.button('Zoom in').click();
    await expect(stop.locator('circle')).toHaveAttribute('fill', BLUE);
    await expect(slices).toHaveCount(2);
    expect(await slices.evaluateAll(paths => paths.map(path => path.getAttribute('fill'))))
        .toEqual(expect.arrayContaining([expect.stringMatching(NORTH_SOUTH), expect.stringMatching(EAST_WEST)]));

    await app.drag(page.getByRole('img', { name: 'Your position' }), -190, -300);
    await app.button('Zoom in').click();
    await expect(stop).toHaveCount(0);
    await app.button('Locate me').click();
    await stop.click();
    await expect(app.card).toContainText(STOP);
});

test('M2: search works offline, and odd text is only text', async ({ app, page, context }) => {
    await app.open('/search');
    await app.tablesStored();
    const field = page.getByTestId('search-input');
    await field.fill('bugis opposite');
    await expect(page.getByTestId('search-result').first()).toContainText('Opp Bugis Stn');

    await context.setOffline(true);
    for (const text of ['%', "'", '(', '🚌', 'x'.repeat(10_000)]) {
        await field.fill(text);
        await expect(page.getByText(/Nothing matches/)).toBeVisible();
    }
    await field.fill('ns 25');
    await page.getByTestId('search-result').first().click();
    await expect(page.getByRole('heading', { name: 'City Hall' })).toBeVisible();
});

test('the chosen theme outlives a restart, and About gives the credits', async ({ app, page }) => {
    await app.open('/settings');
    await page.getByText('Dark').click();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(255, 247, 244)');

    await page.getByRole('button', { name: /About/ }).click();
    await expect(page.getByText(/LTA DataMall.*Singapore Open Data Licence/)).toBeVisible();
    await expect(page.getByText(/MRTDown, under CC BY 4.0/)).toBeVisible();
});

test.describe('on a tablet', () => {
    test.use({ viewport: { width: 1024, height: 768 } });

    test('the Stop card stands beside the list', async ({ app, page }) => {
        await app.open();
        await expect(app.card.getByRole('heading')).toHaveText('City Hall Stn');

        await app.nearest.getByRole('button', { name: /Also here/ }).click();
        await expect(app.card.getByRole('heading')).toHaveText('Opp City Hall Stn');
        const [list, card] = await Promise.all([app.nearest.boundingBox(), app.card.boundingBox()]);
        expect(card.x).toBeGreaterThan(list.x + list.width);
        expect(list.width).toBeLessThanOrEqual(360);
        await expect(page.getByTestId('stop-card')).toHaveCount(1);
    });
});
