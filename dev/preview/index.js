// First, because styles read the layout direction as their modules load.
import './direction';

import { registerRootComponent } from 'expo';

import PhoneFrame from './PhoneFrame';
import browser from './standIns/browser';
import App from '../../App';

const Preview = () => (
  <PhoneFrame>
    <App device={browser} />
  </PhoneFrame>
);

registerRootComponent(Preview);
