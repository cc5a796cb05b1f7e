export const NativeDateTimeInput = () => null;
