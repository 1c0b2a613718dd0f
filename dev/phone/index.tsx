import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from '../../app/App';
import { createDeviceServices } from '../../services/deviceServices';
import type { Services } from '../../services/Services';
import { DevelopmentOverlay } from '../client/DevelopmentOverlay';
import { createDevelopmentServices, readBackendAddress } from '../client/developmentServices';

const deviceServices = createDeviceServices();
const services: Services = {
  ...deviceServices,
  ...createDevelopmentServices(
    readBackendAddress(),
    getReactNativePersistence(AsyncStorage),
    deviceServices.notificationPermission,
  ),
};

registerRootComponent(() => (
  <App services={services}>
    <DevelopmentOverlay />
  </App>
));
