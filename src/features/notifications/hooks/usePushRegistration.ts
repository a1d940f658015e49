import { useCallback, useEffect, useState } from 'react';

import { useRegisterDeviceMutation } from '@core/api';
import { useServices } from '@core/services/ServicesContext';
import { notificationPermissionChecked } from '@core/session/sessionActions';
import { useAccount, useWorkspace } from '@core/session/sessionHooks';
import { useAppDispatch, useAppSelector } from '@core/storeHooks';

import { useForegroundEffect } from './useForegroundEffect';

/** Asks for the permission, and keeps this phone registered while notifications are on. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const { notifications, push } = useServices();
  const { pushEnabled } = useAccount().user;
  const hasPurchasedPlan = useWorkspace().planSeats > 0;
  const isGranted = useAppSelector(state => state.session.isNotificationPermissionGranted);
  const isOnline = useAppSelector(state => state.session.connectionStatus === 'online');
  const [token, setToken] = useState<string>();
  const [registerDevice] = useRegisterDeviceMutation();

  // The system asks only once, so the prompt must not cover a new owner's Paywall.
  useEffect(() => {
    if (pushEnabled && hasPurchasedPlan) {
      notifications.requestPermission().then(notificationPermissionChecked).then(dispatch);
    }
  }, [dispatch, hasPurchasedPlan, notifications, pushEnabled]);

  useForegroundEffect(
    useCallback(
      () => notifications.checkPermission().then(notificationPermissionChecked).then(dispatch),
      [dispatch, notifications],
    ),
  );

  useEffect(() => push.onToken(setToken), [push]);

  useEffect(() => {
    const logFailure = (error: unknown) =>
      console.warn('Cannot change the push registration', error);
    if (!pushEnabled || isGranted === false) {
      push.unregister().catch(logFailure);
    } else if (isGranted) {
      push.register().catch(logFailure);
    }
  }, [isGranted, push, pushEnabled]);

  useEffect(() => {
    if (token && isOnline) {
      registerDevice({ registerDeviceRequest: { token } });
    }
  }, [isOnline, registerDevice, token]);
}
