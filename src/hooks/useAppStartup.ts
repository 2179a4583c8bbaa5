import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import type { AppServices } from '../services/appServices';
import { trackSession } from '../services/auth/trackSession';
import { trackDeviceState } from '../services/device/trackDeviceState';
import { trackSignOut } from '../services/device/trackSignOut';
import { trackPushRegistration } from '../services/push/trackPushRegistration';
import { useSessionStore } from '../stores/sessionStore';
import { FONT_ASSETS } from '../styles/fonts';

/** Starts the app-wide trackers. Returns true, and hides the splash screen, once a screen can render. */
export function useAppStartup(services: AppServices): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSessionRestored = useSessionStore((session) => session.status !== 'restoring');
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => trackDeviceState(services), [services]);
  useEffect(() => trackSignOut(services), [services]);
  useEffect(() => trackSession(services), [services]);
  useEffect(() => trackPushRegistration(services), [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
