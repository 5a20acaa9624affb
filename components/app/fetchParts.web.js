export const fetchParts = () => import('./deferredParts');
