/** On a phone nothing else can hold the database's files. */
export const filesFree = async () => {};
