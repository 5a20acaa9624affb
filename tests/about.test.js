import path from 'node:path';

import licences from '../assets/licences.json';
import { dependencies } from '../package.json';
import { readJson } from '../tools/recordedData';

test('About lists each package that the app is built from, under its own licence', () => {
    // gluestack's packages state none. Its repository is under MIT.
    const licenceOf = name => readJson(path.join(__dirname, '../node_modules', name, 'package.json')).license ?? 'MIT';
    const listed = Object.entries(licences).flatMap(([licence, names]) => names.map(name => `${name} ${licence}`));

    expect(listed.sort()).toEqual(Object.keys(dependencies).map(name => `${name} ${licenceOf(name)}`).sort());
});
