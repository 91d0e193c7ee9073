export const FAULT_WEIGHTS = {
  none: 72,
  lostRequest: 7,
  lostResponse: 7,
  duplicate: 6,
  serverError: 6,
  processKilled: 2,
};

const dropConnection = () => Promise.reject(new Error('connection reset'));

/** What happens to one request. `deliver` passes it to the server, and `killProcess` ends the app. */
export const NETWORK_FAULTS = {
  none: (deliver) => deliver(),
  lostRequest: dropConnection,
  lostResponse: (deliver) => deliver().then(dropConnection),
  duplicate: async (deliver) => (await Promise.all([deliver(), deliver()]))[1],
  serverError: async () => ({ status: 503, body: '<h1>Service Unavailable</h1>' }),
  processKilled: (deliver, killProcess) => deliver().finally(killProcess),
};
