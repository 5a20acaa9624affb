import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startDataSource } from './stand-in/dataSource';
import { DEFAULT_PORT } from './stand-in/http';
import { DATAMALL_URL } from '../includes/rules/connection';

const projectRoot = path.resolve(__dirname, '..');

/** Takes `--tables DIR` out of the arguments and leaves the rest for Expo. */
function splitArguments(args) {
    const { values, tokens } = parseArgs({ args, options: { tables: { type: 'string' } }, strict: false, tokens: true });
    if (values.tables === true) throw new Error('--tables needs a folder.');
    const ours = tokens
        .filter(token => token.name === 'tables')
        .flatMap(({ index, inlineValue }) => [index, inlineValue ? index : index + 1]);

    return { tables: values.tables, forExpo: args.filter((_, index) => !ours.includes(index)) };
}

async function main() {
    const { tables, forExpo } = splitArguments(process.argv.slice(2));
    const mode = forExpo.includes('--no-dev') ? 'production' : 'development';
    const source = await startDataSource({
        projectRoot, mode, env: process.env, port: DEFAULT_PORT, tables, upstream: DATAMALL_URL
    });

    console.log(source.hasKey
        ? `Real times from LTA DataMall${tables ? ' (--tables is for use without a key)' : ''}.`
        : 'Sample data. For real times, put EXPO_PUBLIC_DATAMALL_KEY=your-key in .env.local, saved as UTF-8.');
    console.log(`Data address: ${source.url}`);

    // Node runs Expo's script itself, since the launcher in node_modules/.bin needs a shell on Windows.
    const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...forExpo], {
        cwd: projectRoot, stdio: 'inherit', env: { ...process.env, EXPO_PUBLIC_DATAMALL_URL: source.url }
    });
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));

    const [exitCode] = await once(expo, 'exit');
    await source.close();
    process.exit(exitCode ?? 1);
}

main().catch(error => {
    console.error(error.message);
    process.exit(1);
});
