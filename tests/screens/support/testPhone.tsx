import { act, cleanup, renderRouter } from 'expo-router/testing-library';
import { deleteApp, getApps } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { AppProviders } from '@/components/navigation/AppProviders';
import type { Services } from '@/context/services';
import { devConfig } from '@/dev/client/devConfig';
import { saveCitizenLocation } from '@/lib/account/profile';
import { createServices } from '@/lib/services';
import { createAuthStorage } from '@/lib/session/authStorage';
import { hideToast } from '@/lib/ui/toast';
import type { TestAreas } from '@/tests/support/areas';
import { createAppProcess } from '@/tests/support/phone/appProcess';
import { createNetwork } from '@/tests/support/phone/network';
import { createCitizen, type TestOfficial } from '@/tests/support/users';

import { createTestBackends } from './testBackends';
import { createTestDevice } from './testDevice';

export type TestPhone = Awaited<ReturnType<typeof createPhone>>;

let currentPhone: TestPhone | undefined;

async function disposeCurrentPhone(): Promise<void> {
  await currentPhone?.killApp();
  currentPhone?.network.close();
  currentPhone = undefined;
}
afterEach(disposeCurrentPhone);

/** A phone with a fresh install. Its storage outlives `killApp`. One phone runs at a time: this disposes of the last. */
export async function createPhone() {
  await disposeCurrentPhone();
  const { device, events, takePicture } = createTestDevice();
  const network = await createNetwork();
  const persistence = getReactNativePersistence(createAuthStorage(device.storage));
  let appProcess = createAppProcess();
  let services: Services | undefined;

  /** Builds the services as an entry point does, without starting them. */
  function getServices(): Services {
    services ??= createServices({
      config: devConfig,
      // With `device` as the prototype, a test can still replace its parts.
      device: Object.assign(Object.create(device), {
        storage: appProcess.bind(device.storage),
        documentFiles: appProcess.bind(device.documentFiles),
        uploadBytes: appProcess.bind(device).uploadBytes,
      }),
      backends: createTestBackends(persistence, network.ports),
    });
    return services;
  }

  async function launchApp(initialUrl = '/'): Promise<void> {
    const screenServices = { ...getServices(), api: appProcess.bind(getServices().api) };
    const wrapper = ({ children }) => <AppProviders services={screenServices}>{children}</AppProviders>;
    await getServices().start();
    renderRouter('./app', { initialUrl, wrapper });
    // renderRouter installs fake timers, under which no request to the emulators would finish.
    jest.useRealTimers();
    await act(async () => {});
  }

  async function killApp(): Promise<void> {
    appProcess.kill();
    // expo-router queues navigation in a module variable, so an action left there would run in the next launch.
    await act(async () => {});
    cleanup();
    hideToast();
    services?.stop();
    appProcess = createAppProcess();
    services = undefined;
    await Promise.all(getApps().map(deleteApp));
  }

  const phone = {
    device,
    network,
    takePicture,
    getServices,
    launchApp,
    killApp,
    async restartApp(initialUrl?: string) {
      await killApp();
      await launchApp(initialUrl);
    },
    /** Starts a new process without any screen, as the background task does. */
    async restartServices() {
      await killApp();
      await getServices().start();
      return getServices();
    },
    /** Returns the stored entries whose key starts with `ujla-gaon/${prefix}`. */
    listStoredEntries: (prefix: string) =>
      [...device.storage.values].filter(([key]) => key.startsWith(`ujla-gaon/${prefix}`)),
    emitEvent: (
      eventName: 'network' | 'foreground' | 'backButton' | 'codeScanned' | 'notificationTap',
      value?: unknown,
    ) => act(async () => void events.emit(eventName, value)),
    async setAirplaneMode(isOn: boolean) {
      network.setMode(isOn ? 'offline' : 'online');
      await phone.emitEvent('network', !isOn);
    },
    /** The phone's citizen, as an actor for the factories in tests/support. */
    getCitizen: () => createCitizen(getServices().session.store.getState().citizenUid),
  };
  currentPhone = phone;
  return phone;
}

/** A fresh install set to English. */
export async function createEnglishPhone(): Promise<TestPhone> {
  const phone = await createPhone();
  await phone.getServices().start();
  await phone.getServices().session.update({ language: 'en' });
  return phone;
}

/** An English phone whose citizen is registered in `gp`. */
export async function createCitizenPhone({ district, block, gp }: TestAreas): Promise<TestPhone> {
  const phone = await createEnglishPhone();
  await saveCitizenLocation(phone.getServices(), { district, block, gp });
  await phone.getServices().queue.flush();
  return phone;
}

/** An English phone on which `official` is signed in. */
export async function createOfficialPhone({ officialId, password }: TestOfficial): Promise<TestPhone> {
  const phone = await createEnglishPhone();
  await phone.getServices().session.signInOfficial(officialId, password);
  return phone;
}
