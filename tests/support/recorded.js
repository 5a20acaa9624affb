import { hasRecordedData } from '../../tools/recordedData';

/** A test on recorded data. Read the data inside its body: where there is none, it is skipped with a message. */
export function recordedTest(name, body) {
    if (hasRecordedData) return test(name, body);

    process.stdout.write(`Skipped, as ../shared/data is absent: ${name}\n`);

    return test.skip(name, body);
}
