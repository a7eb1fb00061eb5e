import { configure, fireEventAsync, render, screen } from '@testing-library/react-native';
import { App } from '../../../../App';
import {
  createBuildingLines,
  type TestElement,
} from '../../../database/entities/testing/testBuilding';
import { createStepText } from '../../../engine/testing/stepFixtures';
import { EngineWebViews } from '../../../services/phone/engine/EngineWebViews';
import { openPhoneServices } from '../../../services/phone/phoneServices';
import { addProvidedFile } from '../../../services/phone/testing/device';
import { shareToApp } from '../../../services/phone/testing/standInSharing';
import { recoverLibrary } from '../../../store/library/recoverLibrary';

configure({ asyncUtilTimeout: 30_000 });

export async function pressControl(name: string | RegExp, role: 'button' | 'tab' = 'button') {
  // Async, because a mutation sets its first state in a microtask after the press.
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Renders the phone app on its own services, and shares the model to it. */
export async function renderModelApp(stepText: string) {
  const services = { ...(await openPhoneServices()), depthScanner: null };
  await recoverLibrary(services);
  shareToApp(addProvidedFile('Depot.ifc', stepText));
  render(
    <>
      <App services={services} />
      <EngineWebViews />
    </>,
  );
  return services;
}

export function renderBuildingApp(elements: TestElement[]) {
  return renderModelApp(createStepText(createBuildingLines(elements)));
}
