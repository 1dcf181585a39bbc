export const LONGEST = { name: 200, address: 300, notes: 2000, label: 300, search: 200 };
export const MOST = { teams: 500, members: 2000, sites: 10_000 };
