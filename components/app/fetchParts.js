// A phone has all the code already.
export const fetchParts = async () => require('./deferredParts');
