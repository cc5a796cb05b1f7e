export const BrowserDateTimeInput = () => null;
