/** A company with an owner, a client, a site and a checklist: see e2e/support/firm.js. */
export const createFirm = (server, options = {}) => server.createFirm(options);
