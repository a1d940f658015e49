export const CACHE = {
  /** In UTF-16 code units; at three UTF-8 bytes each, a stored value stays below 1 MB. */
  MAX_VALUE_LENGTH: 330_000,
  MAX_ITEM_COUNT: 300,
  MESSAGES_PER_THREAD: 30,
  MAX_OUTBOX_ENTRY_COUNT: 75,
  WRITE_DELAY_MS: 500,
  QUERY_MAX_AGE_SECONDS: 30,
  UNUSED_QUERY_RETENTION_SECONDS: 3600,
} as const;
