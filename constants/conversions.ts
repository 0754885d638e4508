export const SECONDS_PER_HOUR = 3600;
export const MINUTES_PER_HOUR = 60;
export const MM_PER_M = 1000;
export const LITRES_PER_M3 = 1000;
export const M2_PER_HA = 10_000;
export const W_PER_KW = 1000;
export const M_PER_KM = 1000;
export const KW_PER_HP = 0.7457;
/** The pressure under one metre of water. */
export const BAR_PER_M = 0.0981;
/** The volume of one millimetre of water over one hectare. */
export const M3_PER_MM_HA = 10;

export const M_PER_FOOT = 0.3048;
export const MM_PER_INCH = 25.4;
export const LITRES_PER_GALLON = 3.785411784;
export const HA_PER_ACRE = 0.40468564224;
export const BAR_PER_PSI = 0.06894757293168;
