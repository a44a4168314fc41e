import { MS_PER_MINUTE } from './dates';

export const MAX_RECORDING_BYTES = 2 ** 30;
export const MAX_RECORDING_MS = 240 * MS_PER_MINUTE;
export const RECORDING_WARNING_MS = 230 * MS_PER_MINUTE;
