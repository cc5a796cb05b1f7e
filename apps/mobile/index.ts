import { nativeDevice } from './device/native/native-device';
import { start } from './start';

start(nativeDevice);
