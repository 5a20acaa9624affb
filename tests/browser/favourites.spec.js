import { expect, service, STOP, test } from './app';
import { SAMPLE_NETWORK } from '../../tools/stand-in/sampleNetwork';

const EMPTY = 'Star a stop or long-press a bus to save it.';

const shown = page => page.locator('[data-testid=favourite]:not([inert] *)');

async function saveBus(app, page, serviceNo) {
    await app.row(serviceNo).click({ delay: 900 });
    await expect(page.getByText(`Saved ${serviceNo} · City Hall Stn`)).toBeVisible();
}

test('Check 5: a long press saves a bus, and a swipe deletes it', async ({ app, page }) => {
    app.script(service('10', 7));
    await app.open('/favourites');
    await expect(page.getByText(EMPTY)).toBeVisible();

    await app.tab('Nearby').click();
    await saveBus(app, page, '10');
    await expect(shown(page)).toHaveText([/10 · City Hall Stn/]);

    await app.tab('Favourites').click();
    await expect(shown(page)).toHaveText([/^10to Balestier Ter7 min/]);
    await app.drag(shown(page), -160, 0);
    await expect(page.getByText(EMPTY)).toBeVisible();
    await expect(page.getByTestId('stop-card')).toHaveCount(0);

    await app.button('Undo').click();
    await expect(shown(page)).toHaveCount(1);
});

test('a duplicate is refused and the star stays filled', async ({ app, page }) => {
    await app.open(`/stop/${STOP}`);
    await expect(app.card).toContainText('City Hall Stn');
    const star = app.button('Save this stop');

    await star.click();
    await expect(star).toHaveAttribute('aria-pressed', 'true');
    await star.click();
    await expect(page.getByText('Already in Favourites')).toBeVisible();
    await expect(star).toHaveAttribute('aria-pressed', 'true');

    await app.button('Close').click();
    await expect(shown(page)).toHaveCount(1);
    await shown(page).click();
    await expect(app.card).toContainText('City Hall Stn');
});

test('M6: the order that a drag or the buttons give outlives a restart', async ({ app, page }) => {
    await app.open();
    for (const serviceNo of ['2', '7', '10']) await saveBus(app, page, serviceNo);
    await app.tab('Favourites').click();
    await expect(shown(page)).toHaveText([/^2to/, /^7to/, /^10to/]);

    // The list measures its rows before one can be picked up.
    await page.waitForTimeout(1000);
    await app.drag(shown(page).first(), 0, 100, 600);
    await expect(page.getByTestId('favourite').filter({ hasText: ' · City Hall Stn', hasNotText: 'to ' })).toHaveText([/7 ·/, /2 ·/, /10 ·/]);
    await app.button('Edit').click();
    await app.button('Move 10 · City Hall Stn up').click();
    await expect(page.getByTestId('favourite').filter({ hasNotText: 'to ' })).toHaveText([/7 ·/, /10 ·/, /2 ·/]);

    await page.reload();
    await expect(shown(page)).toHaveText([/^7to/, /^10to/, /^2to/]);
});

test('M3: a favourite stop that a refresh removes stays listed, says so, and can be deleted', async ({ app, page, standIn }) => {
    await app.open('/stop/06521');
    await app.tablesStored();
    await app.button('Save this stop').click();
    await expect(page.getByText('Saved Napier Stn')).toBeVisible();

    const without = rows => ({ value: rows.filter(row => row.BusStopCode !== '06521') });
    standIn.set({ replies: { 'BusStops?$skip=0': without(SAMPLE_NETWORK.BusStops), 'BusRoutes?$skip=0': without(SAMPLE_NETWORK.BusRoutes) } });
    await app.button('Close').click();
    await app.button('Settings').click();
    await app.button('Refresh now').click();
    await app.button('Back').click();
    await app.tab('Favourites').click();

    await expect(shown(page)).toHaveText(['Napier StnThis stop is no longer in use.']);
    await app.button('Edit').click();
    await app.button('Delete Napier Stn').click();
    await expect(page.getByText(EMPTY)).toBeVisible();
});
