// On a phone a covered screen keeps its size, so there is nothing to put to sleep.
export { Fragment as default } from 'react';
