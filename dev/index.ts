import { App } from '../App';
import { EngineWebViews } from '../src/services/phone/engine/EngineWebViews';
import { openPhoneServices } from '../src/services/phone/phoneServices';
import { startApp } from '../src/startup/startApp';
import { standInScanner } from './standInScanner';

startApp({
  App,
  openServices: openPhoneServices,
  ServiceViews: EngineWebViews,
  depthScanner: standInScanner,
});
