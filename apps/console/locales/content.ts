import type { Translation } from './translation';

const en = {};

const ko: Translation<typeof en> = {};

export const content = { en, ko };
