export default {
    alertChannel: 'Bus alerts',
    countdownChannel: 'Bus countdown',
    coming: '%{bus} is due at %{time}',
    came: '%{bus} has reached the stop',
    wasDue: '%{bus} was due at %{time}',
    minutes: '%{count} min',
    due: 'Due %{time}',
    asOf: 'as of %{time}',
    timetabled: 'Scheduled, not live'
};
