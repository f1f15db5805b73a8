import type {PrintSlipsProps} from './PrintSlips.types';

/** Only a browser prints. */
export const PrintSlips = (_props: PrintSlipsProps) => null;
