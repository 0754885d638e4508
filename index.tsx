import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Root } from './Root';
import { createDeviceServices } from './services/device/createDeviceServices';

const services = createDeviceServices();

function App(): ReactElement {
  return <Root services={services} />;
}

registerRootComponent(App);
