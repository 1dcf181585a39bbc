export const RADIUS_M = { min: 50, max: 500, initial: 150 };
export const WORST_VERIFIED_ACCURACY_M = 100;
export const REASON_LENGTH = { min: 5, max: 300 };
export const MOST_CHECKLIST_ITEMS = 50;
export const MOST_REPORT_EMAILS = 5;
export const MOST_PHOTOS = 60;
export const PHOTO_PHASES = ['before', 'during', 'after'];
export const SCHEDULE_HORIZON_DAYS = 60;
