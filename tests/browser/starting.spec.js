import { expect, service, STOP, test } from './app';

test.describe('without location', () => {
    test.use({ permissions: [] });

    test('the explainer comes first, and the stops download while it is read', async ({ app, page, context }) => {
        await context.clearPermissions();
        await app.open();

        await expect(page.getByText(/needs your location/)).toBeVisible();
        await app.tablesStored();
        await context.grantPermissions(['geolocation']);
        await app.button('Allow location').click();
        await expect(app.nearest).toContainText('City Hall Stn');
    });

    test('Check 2: a refusal gives a banner and a search field, and a chosen place is kept', async ({ app, page }) => {
        await app.deny('geolocation');
        await app.open();

        await expect(page.getByText(/Location is off/)).toBeVisible();
        await expect(app.button('Open Settings')).toBeVisible();
        await page.getByTestId('search-input').fill('opposite ORCHARD station');
        await app.button('Set Opp Orchard Stn as your place').click();
        await expect(app.nearest).toContainText('Opp Orchard Stn');

        await app.tablesStored();
        await page.reload();
        await expect(app.nearest).toContainText('Your place');
        await expect(app.nearest.getByTestId('departure').first()).toHaveText(/^(\d|Arr)/);
    });

    test('a link works on a first run, before the tables have come', async ({ app, standIn }) => {
        standIn.set({ fail: 'timeout', failOnly: 'BusStops' });
        await app.open(`/stop/${STOP}`);

        await expect(app.card).toContainText(`Stop ${STOP}`);
        await expect(app.card.getByTestId('departure').first()).toHaveText(/^(\d|Arr)/);
    });
});

test.describe('in London', () => {
    test.use({ geolocation: { latitude: 51.5, longitude: -0.12, accuracy: 10 } });

    test('the nearest three stops show with their distances, and a stop can be chosen instead', async ({ app, page, standIn }) => {
        standIn.set({ empty: true, replies: { BusRoutes: { value: [] } } });
        await app.open();
        await expect(page.getByText(/^108\d\d km/)).toHaveCount(3);

        await app.button('Choose a stop').click();
        await page.getByTestId('search-input').fill(' 6501 ');
        await app.button('Set City Hall Stn as your place').click();
        await expect(app.nearest).toContainText('Your place');
    });
});

test('a first launch with no network asks to connect, and Retry loads the stops', async ({ app, page }) => {
    await page.route('**/ltaodataservice/**', route => route.abort());
    await app.open();
    await expect(page.getByText('Connect to load stops')).toBeVisible();

    await page.unrouteAll();
    await app.button('Retry').click();
    await expect(app.nearest).toContainText('City Hall Stn');
});

test('reopening draws the stored times, and asks for new ones, before GPS or DataMall answer', async ({ app, page, standIn }) => {
    app.script(service('10', 25));
    await app.open();
    await app.tablesStored();
    await page.waitForFunction(() => localStorage.lastView?.includes('Balestier Ter'));

    await page.addInitScript(() => {
        navigator.geolocation.watchPosition = () => 0;
    });
    standIn.reset();
    standIn.set({ fail: 'timeout' });
    await page.reload();

    await expect(app.row('10')).toContainText(/to Balestier Ter2\d min/);
    await expect(app.nearest.getByText(/^Updated \d\d:\d\d$/)).toBeVisible();
    await expect(app.nearest.getByText('Locating…')).toBeVisible();
    expect(standIn.requests[0].query).toEqual({ BusStopCode: STOP });
});

test('the map, drag, chart and search code and the icon font load only after the first times', async ({ app, page, standIn }) => {
    standIn.set({ delayMs: 150 });
    await page.addInitScript(() => new MutationObserver(() => {
        if (document.querySelector('[data-testid=departure]')) window.timesAt ??= performance.now();
    }).observe(document, { subtree: true, childList: true }));
    await app.open();
    await page.waitForResponse(/\.ttf/);

    const { timesAt, deferredAt } = await page.evaluate(() => ({
        timesAt: window.timesAt,
        deferredAt: performance.getEntriesByType('resource').find(({ name }) => name.includes('deferredParts')).startTime
    }));
    expect(deferredAt).toBeGreaterThan(timesAt);

    const scripts = await page.evaluate(() => Promise.all([false, true].map(async later => {
        const names = performance.getEntriesByType('resource').map(({ name }) => name)
            .filter(name => name.endsWith('.js') && name.includes('deferredParts') === later);

        return (await Promise.all(names.map(async name => (await fetch(name)).text()))).join();
    })));
    for (const trace of ['forecast-slot', 'wlands', 'dragActivationDelay', "'map.zoomIn'"]) {
        expect(scripts.map(script => script.includes(trace)), trace).toEqual([false, true]);
    }
});

test('reopening asks for the nearest stop before the screens have loaded, and waits for no cookie', async ({ app, page }) => {
    await app.open();
    await page.waitForFunction(() => localStorage.lastView?.includes('receivedAt'));
    await page.addInitScript(() => {
        window.cookieStore.get = () => new Promise(() => {});
    });
    await page.route(/\/App-\w+\.js/, () => {});

    const asked = page.waitForRequest(/BusArrival/);
    await page.reload({ waitUntil: 'commit' });
    await asked;
    await expect(page.locator('#root')).toBeEmpty();
});

test.describe('on the real tables', () => {
    test.use({ realTables: true });

    test('a reload while the routes are being stored is not taken for a second tab', async ({ app, page }) => {
        const lastPage = page.waitForResponse(/BusRoutes.*27000/);
        await app.open();
        await lastPage;
        await page.waitForTimeout(300);
        await page.reload();

        await app.tablesStored();
        await app.nearest.getByTestId('service-row').first().click();
        await expect(app.card.getByText('This stop', { exact: true })).toBeVisible();
    });
});

test('a second tab says that the app is open elsewhere', async ({ app, context, standIn }) => {
    await app.open();
    await app.tablesStored();

    const second = await context.newPage();
    await second.goto(standIn.origin);
    await expect(second.getByText(/open in another tab/)).toBeVisible();
});
