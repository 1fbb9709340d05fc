/** The most stops on one delivery list, and so in one optimisation. */
export const MAX_STOPS = 25;

/** The most orders that one day's plan shares among its drivers. */
export const MAX_PLAN_STOPS = 150;

export const MAX_PLAN_DRIVERS = 30;

/** The most addresses looked up in one request. */
export const MAX_ADDRESSES = 200;
