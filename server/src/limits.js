const KB = 1024;
const MB = 1024 * KB;

export const MAX_FORM_BYTES = 16 * KB;
export const MAX_JSON_BYTES = 8 * MB;
export const MAX_JSON_DEPTH = 32;
export const MAX_FILE_BYTES = 10 * MB;
export const MAX_BACKUP_BYTES = 4096 * MB;
export const MAX_MANUAL_BACKUPS = 100;

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/**
 * How many `points` may be used in `duration` seconds, by all processes together.
 * A `perProcess` rate is counted in memory, which spares each request a write.
 */
export const RATES = {
  requestsPerUser: { points: 3000, duration: MINUTE, perProcess: true },
  codesPerEmail: { points: 5, duration: 10 * MINUTE },
  dailyCodesPerEmail: { points: 20, duration: DAY },
  codesPerIp: { points: 100, duration: HOUR },
  guessesPerIp: { points: 300, duration: HOUR },
  joinsPerEmail: { points: 10, duration: HOUR },
  joinsPerIp: { points: 100, duration: HOUR },
  invitesPerBusiness: { points: 200, duration: DAY },
  pushesPerDeactivatedUser: { points: 100, duration: DAY },
  filesPerUser: { points: 2000, duration: HOUR },
  backupsPerBusiness: { points: 30, duration: HOUR },
};
