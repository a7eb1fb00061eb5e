import { DESKTOP_PORT, startDesktopServer } from './desktopServer';

void startDesktopServer(DESKTOP_PORT).then(({ url }) => console.log(`Lintel is at ${url}`));
