import { App } from '../App';
import { openDesktopServices } from '../src/services/desktop/desktopServices';
import { startApp } from '../src/startup/startApp';
import { standInScanner } from './standInScanner';

startApp({ App, openServices: openDesktopServices, depthScanner: standInScanner });
