import { MOST_FAVOURITES } from '../../includes/rules/favourites';
import {
    app, FAVOURITES, fillDisk, freshPhone, launch, phone, saveAlert, saveFavourites, storedRiderData, toastTexts
} from '../support/wholeApp';

const [STOP, SERVICE] = FAVOURITES;

const favourites = () => app('live/favourites');
const list = () => favourites().useFavourites.getState().list;
const kinds = () => list().map(favourite => favourite.kind);
const stopNumber = index => ({ kind: 'stop', stopCode: String(index), name: 'A stop' });

beforeEach(async () => {
    await freshPhone();
    await launch();
    await saveFavourites();
});

test('Check 5 a duplicate is refused, also from a double tap', async () => {
    const other = { ...SERVICE, serviceNo: '10e' };
    await saveFavourites();
    await Promise.all([other, other].map(favourites().addFavourite));

    expect(list()).toMatchObject([...FAVOURITES, other]);
});

test('the rider’s order is kept across a restart, and a new favourite goes last', async () => {
    await favourites().reorderFavourites(list().map(({ id }) => id).reverse());
    await favourites().moveFavourite(list()[2], -1);
    await favourites().addFavourite(stopNumber(1));
    await launch();

    expect(kinds()).toEqual(['station', 'stop', 'service', 'stop']);
    expect(list()[3].stopCode).toBe('1');
});

test('undo puts a favourite back in its place, once', async () => {
    const before = list();
    await favourites().removeFavourite(before[1]);
    expect(kinds()).toEqual(['stop', 'station']);

    const undo = phone.toasts.at(-1).action;
    await undo.run();
    await undo.run();
    expect(list()).toEqual(before);
});

test('one past the limit is refused with a message, whether it is new or put back', async () => {
    for (let index = list().length; index < MOST_FAVOURITES - 1; index++) {
        await app('storage/favourites').insertFavourite({ ...stopNumber(index), id: String(index), createdAt: 0 });
    }
    await favourites().addFavourite(stopNumber('removed'));
    await favourites().removeFavourite(list().at(-1));
    const undo = phone.toasts.at(-1).action;
    await favourites().addFavourite(stopNumber('last'));
    await favourites().addFavourite(stopNumber('too many'));
    await undo.run();

    expect([storedRiderData().favourites.length, list().at(-1).stopCode]).toEqual([MOST_FAVOURITES, 'last']);
    expect(toastTexts().at(-1)).toContain(String(MOST_FAVOURITES));
});

test('deleting favourites cancels no alert', async () => {
    const { alert } = await saveAlert();
    for (const favourite of list()) await favourites().removeFavourite(favourite);
    await launch();

    expect(list()).toEqual([]);
    expect(app('live/alerts').useAlerts.getState().active).toMatchObject([{ id: alert.id, stopCode: STOP.stopCode, state: 'scheduled' }]);
});

test.each([
    "'); DROP TABLE favourites; --", '%{label} {{name}} $& $1 $$', '<b>"St\\ Joseph’s"</b>\n\u2028🚌'
])('the name %j stays text in the message, on disk and in the last view', async name => {
    const wanted = { kind: 'service', stopCode: name, serviceNo: '10', name };
    await favourites().addFavourite(wanted);
    expect(toastTexts().at(-1)).toContain(name);

    await launch();
    expect(list()).toMatchObject([...FAVOURITES, wanted]);
    expect((await app('storage/lastView').readLastView()).favourites).toEqual(list());
});

test('on a full disk each change is refused with a message, and nothing is lost', async () => {
    const before = list();
    fillDisk();
    phone.toasts = [];
    await favourites().addFavourite(stopNumber(1));
    await favourites().removeFavourite(before[0]);
    await favourites().moveFavourite(before[0], 1);
    await app('live/settings').changeSettings({ theme: 'dark' });

    expect(toastTexts()).toEqual(Array(4).fill(expect.stringMatching(/storage is full/)));
    expect(await saveAlert()).toEqual({ ok: false, reason: 'storage' });
    expect(list()).toEqual(before);
    await launch();
    expect(list()).toEqual(before);
});
