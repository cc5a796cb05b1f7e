export const BrowserEmbeddedPlayer = () => null;
