export { View as VideoView } from 'react-native';

/** A player whose source never finishes loading. Playback itself is tested in Chromium. */
const stalledPlayer = {
  status: 'loading',
  play: jest.fn(),
  pause: jest.fn(),
  addListener: () => ({ remove: jest.fn() }),
};

export const useVideoPlayer = jest.fn(() => stalledPlayer);
