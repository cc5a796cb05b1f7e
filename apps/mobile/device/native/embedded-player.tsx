export const NativeEmbeddedPlayer = () => null;
