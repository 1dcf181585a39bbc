/** The state of the phone's connection, shared by every request. Tests change it through network.js. */
export const wire = {
  up: true,
  inFlight: new Set(),
  requests: [],
  beforeAnswer: null,

  cut() {
    wire.up = false;
    [...wire.inFlight].forEach((request) => request.end('error'));
  },

  reset() {
    wire.cut();
    wire.up = true;
    wire.requests.length = 0;
    wire.beforeAnswer = null;
  },
};
