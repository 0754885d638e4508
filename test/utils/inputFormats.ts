import type { InputFormat } from '@/types/settings';

export const METRIC_POINT: InputFormat = { unitSystem: 'metric', decimalSeparator: '.' };
export const METRIC_COMMA: InputFormat = { unitSystem: 'metric', decimalSeparator: ',' };
export const US_POINT: InputFormat = { unitSystem: 'us', decimalSeparator: '.' };
const US_COMMA: InputFormat = { unitSystem: 'us', decimalSeparator: ',' };

export const ALL_INPUT_FORMATS = [METRIC_POINT, METRIC_COMMA, US_POINT, US_COMMA];
