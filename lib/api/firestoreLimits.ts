/** The most values that an `in` filter takes. */
export const MAX_FILTER_VALUE_COUNT = 30;
