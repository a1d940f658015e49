import type { InitialState } from '@react-navigation/native';
import React, { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Services } from '@core/services/types';

import { App } from '../../App';
import { createDevelopmentServices } from '../createDevelopmentServices';
import { createMemoryStorage } from '../memoryStorage';
import { readComponentProps } from './componentProps';
import { createFontScaleSetting } from './fontScale';
import type { PreviewControls } from './previewControls';

interface Launch {
  key: number;
  services: Services;
  navigationState?: InitialState;
}

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCHED_PHONE_HEIGHT = 780;

function createPreviewControls(
  setLaunch: React.Dispatch<React.SetStateAction<Launch>>,
): PreviewControls {
  return {
    readComponentProps,
    setFontScale: createFontScaleSetting(),
    restartApp(navigationState: InitialState, storedValues: Record<string, string>) {
      const storage = createMemoryStorage(storedValues);
      const services = { ...createDevelopmentServices(), storage, secureStorage: storage };
      setLaunch(({ key }) => ({ key: key + 1, services, navigationState }));
    },
  };
}

/** The app inside the safe area of a phone that has the window's size. */
export const PreviewApp: React.FC<{ services: Services }> = ({ services }) => {
  const [launch, setLaunch] = useState<Launch>({ key: 0, services });
  const [controls] = useState(() => createPreviewControls(setLaunch));
  const isNotched = useWindowDimensions().height >= MIN_NOTCHED_PHONE_HEIGHT;

  useEffect(() => {
    Object.assign(globalThis, { preview: controls });
  }, [controls]);

  return (
    <App
      key={launch.key}
      services={launch.services}
      insets={isNotched ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS}
      initialNavigationState={launch.navigationState}
    />
  );
};
