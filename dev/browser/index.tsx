import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../../app/App';
import { DevelopmentOverlay } from '../client/DevelopmentOverlay';
import { createBrowserServices } from './browserServices';
import './preview.css';

const services = createBrowserServices();

registerRootComponent(() => (
  <App services={services}>
    <DevelopmentOverlay />
  </App>
));
