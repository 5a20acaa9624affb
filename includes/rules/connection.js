const BASE_PATH = '/ltaodataservice';
const LONGEST_KEY = 200;

export const DATAMALL_URL = `https://datamall2.mytransport.sg${BASE_PATH}`;

/** A base address, written with or without DataMall's path or a closing slash. */
export function readBaseUrl(address) {
    const base = address.trim().replace(/\/+$/, '');

    return base.endsWith(BASE_PATH) ? base : base + BASE_PATH;
}

/** A key as pasted from LTA's email, without its label, quotes or spaces. Null if it could not go in a header. */
export function readKey(text) {
    const key = text.replace(/^.*key\s*:/is, '').replace(/[\s"'“”‘’\u200b]/g, '');

    return key.length <= LONGEST_KEY && /^[\x21-\x7e]+$/.test(key) ? key : null;
}
