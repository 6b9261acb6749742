/** How long a requested company deletion can be cancelled. */
export const DELETION_DELAY_DAYS = 14;
