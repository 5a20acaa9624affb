import { expect, service, STOP, test } from './app';

test.beforeEach(({ page }) => page.addInitScript(() => {
    window.posted = [];
    window.Notification = class extends Notification {
        constructor(title, options) {
            super(title, options);
            window.posted.push(Object.assign(this, { closed: false }));
        }

        close() {
            this.closed = true;
            super.close();
        }
    };
}));

const sounded = page => page.evaluate(() => window.posted.filter(({ silent }) => !silent).map(({ title }) => title));
const countdown = page => page.evaluate(() => {
    const last = window.posted.findLast(({ silent }) => silent);

    return last && !last.closed ? last.title : null;
});

async function setAlert(app, serviceNo, slot = 0) {
    await app.row(serviceNo, app.card).getByRole('button', { name: /^Alert/ }).nth(slot).click();
    await app.button('Save').click();
}

async function poll(app, ...services) {
    app.script(...services);
    await app.refresh(app.card);
}

test('Check 6: with times of 6, 4 and 2 and a lead of 3, one notification comes at 2', async ({ app, page }) => {
    app.script(service('10', 6));
    await app.open(`/stop/${STOP}`);
    await setAlert(app, '10');
    await expect.poll(() => countdown(page)).toMatch(/6 min.*Bus 10 to Balestier Ter/);

    await poll(app, service('10', 4));
    await expect.poll(() => countdown(page)).toMatch(/4 min/);
    expect(await sounded(page)).toEqual([]);

    await poll(app, service('10', 2));
    await expect.poll(() => countdown(page)).toMatch(/2 min/);
    await poll(app, service('10', 1));
    await expect(page.getByTestId('countdown')).toContainText('1 min');
    expect(await sounded(page)).toEqual([expect.stringMatching(/Bus 10 to Balestier Ter is due/)]);

    await page.getByTestId('countdown').click();
    await expect(page.getByText(/Alert sent/)).toBeVisible();
});

test('Check 7: a service missing from three polls ends its alert and countdown', async ({ app, page }) => {
    app.script(service('10', 12));
    await app.open(`/stop/${STOP}`);
    await setAlert(app, '10');
    await expect(page.getByTestId('countdown')).toBeVisible();

    await poll(app, service('2', 5));
    await poll(app, service('2', 5));
    await expect(page.getByTestId('countdown')).toBeVisible();
    await poll(app, service('2', 5));
    await expect(page.getByTestId('countdown')).toHaveCount(0);
    await expect.poll(() => countdown(page)).toBeNull();
    expect(await sounded(page)).toEqual([]);
});

test('an alert outlives a restart, its notification opens the Stop card, and Cancel ends it', async ({ app, page }) => {
    app.script(service('10', 12));
    await app.open(`/stop/${STOP}`);
    await setAlert(app, '10');
    await expect.poll(() => countdown(page)).toMatch(/12 min/);

    await app.open('/');
    await expect(page.getByTestId('countdown')).toContainText(/1[12] min/);
    await expect(app.nearest.getByTestId('service-row').first()).toBeInViewport();
    await page.evaluate(() => window.posted.at(-1).onclick());
    await expect(app.card).toContainText('City Hall Stn');

    await app.row('10', app.card).getByRole('button', { name: /^Alert set/ }).click();
    await app.button('Cancel alert').click();
    await expect(page.getByTestId('countdown')).toHaveCount(0);
});

test('the sixth alert is refused with a message', async ({ app, page }) => {
    app.script(service('2', 10, 20, 30), service('7', 10, 20, 30));
    await app.open(`/stop/${STOP}`);
    for (const [serviceNo, slot] of [['2', 0], ['2', 1], ['2', 2], ['7', 0], ['7', 1], ['7', 2]]) await setAlert(app, serviceNo, slot);

    await expect(page.getByText(/already have 5 alerts/)).toBeVisible();
    await expect(page.getByTestId('countdown')).toContainText('+4');
});

test('with notifications denied, Alert setup explains and saves nothing', async ({ app, page }) => {
    await app.deny('notifications');
    await app.open(`/stop/${STOP}`);
    await setAlert(app, '10', 1);

    await expect(page.getByText(/Notifications are off/)).toBeVisible();
    await expect(app.button('Open Settings')).toBeVisible();
    await app.button('Cancel').click();
    await expect(page.getByTestId('countdown')).toHaveCount(0);
});
