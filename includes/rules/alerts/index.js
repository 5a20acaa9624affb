export const LEADS = [1, 2, 3, 5, 10];
export const DEFAULT_LEAD = 3;
export const MOST_ALERTS = 5;

/** The active alert on a bus of the latest board, if it has one. */
export const findAlert = (active, { stopCode, serviceNo, departure }) => active.find(alert => (
    alert.stopCode === stopCode
    && alert.serviceNo === serviceNo
    && alert.targetArrival === departure.estimatedArrival
    && alert.destinationCode === departure.destinationCode
    && alert.visit === departure.visit
));
