import type { Translation } from './translation';

const en = {};

const ko: Translation<typeof en> = {};

export const facilities = { en, ko };
