module.exports = {
    name: 'Live Bus Arrivals',
    slug: 'live-bus-arrivals',
    scheme: 'livebus',
    version: require('./package.json').version,
    userInterfaceStyle: 'automatic',
    web: { output: 'single' }
};
