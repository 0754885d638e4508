import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Root } from '@/Root';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createBrowserServices } from './createBrowserServices';

const services =
  Platform.OS === 'web'
    ? createBrowserServices(new URLSearchParams(window.location.search))
    : createDeviceServices();

function DevApp(): ReactElement {
  return <Root services={services} />;
}

registerRootComponent(DevApp);
