import type { Translation } from './translation';

const en = {};

const ko: Translation<typeof en> = {};

export const find = { en, ko };
