import { App } from './App';
import { openDesktopServices } from './src/services/desktop/desktopServices';
import { startApp } from './src/startup/startApp';

startApp({ App, openServices: openDesktopServices, depthScanner: null });

navigator.serviceWorker.register('/service-worker.js').catch(console.error);
