import { sendDueReports } from '../model/reports/sendDueReports.js';

export const job = { name: 'reports', everyMs: 1000, run: sendDueReports };
