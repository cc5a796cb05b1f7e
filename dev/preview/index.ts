import './page.css';
import { start } from '@salpim/mobile/start';
import { browserDevice } from './device/browser-device';
import { registerFonts } from './fonts';

registerFonts();
start(browserDevice);
