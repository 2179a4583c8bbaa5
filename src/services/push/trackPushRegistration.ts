import { DAY_MS } from '@phasecrest/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { PushDevice } from './pushService';
import { useSessionStore } from '../../stores/sessionStore';
import type { AppServices } from '../appServices';
import { callFunction } from '../firebase/callFunction';
import { toRequestError } from '../requests/RequestError';
import { sendRequest } from '../requests/sendRequest';
import { createTaskQueue } from '../taskQueue';

/** Outside the user cache: it outlasts a sign-out until the server has removed the token. */
const REGISTRATION_ID_KEY = 'pushRegistrationId';

async function saveRegistration(services: AppServices, device: PushDevice): Promise<void> {
  const registrationId = (await AsyncStorage.getItem(REGISTRATION_ID_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(REGISTRATION_ID_KEY, registrationId);
  await callFunction(services, 'registerPushToken', { ...device, registrationId });
}

async function removeRegistration(services: AppServices): Promise<void> {
  const registrationId = await AsyncStorage.getItem(REGISTRATION_ID_KEY);
  if (registrationId === null) return;
  await Promise.all([
    services.pushService.unregister(),
    callFunction(services, 'unregisterPushToken', { registrationId }),
  ]);
  await AsyncStorage.removeItem(REGISTRATION_ID_KEY);
}

/**
 * Keeps the device's token on the server exactly while a user is signed in and allows notifications.
 * A failed update is repeated at the next launch, reconnection or return to the app.
 * Returns the function that stops tracking.
 */
export function trackPushRegistration(services: AppServices): () => void {
  const { pushService, crashReporter } = services;
  const enqueueTask = createTaskQueue();
  let savedRegistrationKey: string | null = null;

  async function updateRegistration(): Promise<void> {
    const { status, user } = useSessionStore.getState();
    if (status === 'restoring') return;
    const device = status === 'signed_in' ? await sendRequest(() => pushService.register()) : null;
    if (device === null) {
      savedRegistrationKey = null;
      return removeRegistration(services);
    }

    // The day number renews the server's expiry date in an app that is never restarted.
    const registrationKey = `${user?.id}/${device.token}/${Math.floor(Date.now() / DAY_MS)}`;
    if (registrationKey !== savedRegistrationKey) await saveRegistration(services, device);
    savedRegistrationKey = registrationKey;
  }

  function enqueueUpdate(): void {
    enqueueTask(updateRegistration).catch((error: unknown) => {
      if (toRequestError(error).code === 'unknown')
        crashReporter.reportError(toRequestError(error));
    });
  }

  const subscriptions = [
    useSessionStore.subscribe(({ status, user }, previous) => {
      if (status !== previous.status || user?.id !== previous.user?.id) enqueueUpdate();
    }),
    focusManager.subscribe((isFocused) => isFocused && enqueueUpdate()),
    onlineManager.subscribe((isOnline) => isOnline && enqueueUpdate()),
    pushService.onTokenChange(enqueueUpdate),
  ];
  enqueueUpdate();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
