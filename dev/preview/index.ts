import './page.css';
import './frame/frame.css';
import { start } from '@salpim/mobile/start';
import { browserDevice } from './device/browser-device';
import { registerFonts } from './fonts';
import { shouldShowFrame, showFrame } from './frame/frame';
import { installLoginControl } from './frame/login-control';

registerFonts();
if (shouldShowFrame()) {
  void showFrame();
} else {
  start(browserDevice);
  installLoginControl();
}
