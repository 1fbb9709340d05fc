/** The most outbox rows that one push may carry. */
export const MAX_PUSH_ROWS = 100;

/** The largest payload, in bytes of JSON. It fits the server's 8 MB body. */
export const MAX_PAYLOAD_BYTES = 7_500_000;
