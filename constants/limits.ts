export const MAX_NAME_LENGTH = 60;
/** Longer text is rejected as a number before it is parsed. */
export const MAX_NUMBER_LENGTH = 40;
export const MAX_DEMAND_COUNT = 6;
export const MAX_LIVESTOCK_LINE_COUNT = 30;

export const MAX_CUSTOM_LINE_COUNT = 30;
export const MAX_LINE_DESCRIPTION_LENGTH = 120;
export const MAX_NOTES_LENGTH = 500;
export const MAX_CURRENCY_SYMBOL_LENGTH = 5;
/** In whole currency units. */
export const MAX_PRICE = 1e10;

/** Pipe velocities outside this range produce a warning. */
export const MIN_VELOCITY_MS = 0.5;
export const MAX_VELOCITY_MS = 1.5;

/** The maximum height of a surface pump above the water. */
export const MAX_SUCTION_LIFT_M = 4.5;
