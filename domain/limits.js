export const MAX_NAME_LENGTH = 100;
export const MAX_REFERENCE_LENGTH = 60;
export const MAX_MESSAGE_LENGTH = 500;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_TOKEN_LENGTH = 1000;

export const MAX_JSON_BYTES = 100_000;
export const MAX_RECEIPT_BYTES = 800_000;
export const MAX_AMOUNT = 1_000_000;

export const MAX_SCANS_PER_BATCH = 200;
export const MAX_STOPS_PER_LINE = 60;
export const MAX_LINE_NUMBER = 999;
export const MAX_STOP_OFFSET_MINUTES = 600;
export const MAX_PLAN_DAYS = 366;
export const MAX_TERM_DAYS = 366;
export const PAGE_SIZE = 100;

export const RESET_CODE_LENGTH = 6;
export const ACCOUNT_CODE_LENGTH = 6;

export const EXPIRY_REMINDER_DAYS = 3;
export const EXPIRY_REMINDER_HOUR = 9;
