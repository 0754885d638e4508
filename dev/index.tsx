import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Root } from '@/Root';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createBrowserServices } from './createBrowserServices';
import { emulateFontScale } from './emulateFontScale';

const urlParameters = Platform.OS === 'web' ? new URLSearchParams(window.location.search) : null;
const services = urlParameters ? createBrowserServices(urlParameters) : createDeviceServices();

if (urlParameters?.has('fontScale')) emulateFontScale(Number(urlParameters.get('fontScale')));

function DevApp(): ReactElement {
  return <Root services={services} />;
}

registerRootComponent(DevApp);
