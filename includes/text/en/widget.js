export default {
    title: 'Nearest stop',
    description: 'The next buses at the stop that was nearest when the app was last open.',
    firstRun: 'Open the app to see your nearest stop',
    noLocation: 'Open the app to set location',
    outOfDate: 'Open the app for new times',
    minutes: '%{count} min',
    scheduled: 'scheduled'
};
