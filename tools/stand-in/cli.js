import { parseArgs } from 'node:util';

import { CONTROL_PATH } from './control';
import { DEFAULT_PORT } from './http';
import { startStandIn } from './server';

const USAGE = `npm run stand-in -- [options]

  --port N         ${DEFAULT_PORT} unless given; 0 takes any free port
  --host ADDRESS   127.0.0.1 unless given; 0.0.0.0 lets a phone connect
  --tables DIR     BusStops.json, BusServices.json and BusRoutes.json, in place of the sample network
  --web DIR        a web export to serve on the same origin
  --replay FILE…   recorded replies, as .json or .jsonl
  --delay MS       holds back each data reply
  --set JSON       switches, such as {"fail": "429"}; see docs/stand-in.md`;

const text = { type: 'string' };
const OPTIONS = {
    port: { ...text, default: String(DEFAULT_PORT) },
    host: text,
    tables: text,
    web: text,
    replay: { ...text, multiple: true, default: [] },
    delay: { ...text, default: '0' },
    set: { ...text, default: '{}' },
    help: { type: 'boolean', short: 'h' }
};

async function main() {
    const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
    const { port, host, tables, web, replay, delay, set, help } = values;
    if (help) return console.log(USAGE);
    // A shell turns "--replay *.json" into one option and many loose files.
    if (positionals.length > 0 && replay.length === 0) throw new Error(`"${positionals[0]}" follows no option.\n\n${USAGE}`);

    const standIn = await startStandIn({
        port: Number(port), host, tables, web, replay: [...replay, ...positionals], delayMs: Number(delay)
    });
    standIn.set(JSON.parse(set));

    console.log(`Sample data: ${standIn.url}\nSwitches: ${standIn.origin}${CONTROL_PATH}`);
    if (web) console.log(`App: ${standIn.origin}`);
}

main().catch(error => {
    console.error(error.code === 'EADDRINUSE' ? `Port ${error.port} is in use. Choose another with --port.` : error.message);
    process.exit(1);
});
