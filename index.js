import { registerRootComponent } from 'expo';

import App from './App';
import { startCrashReports } from './src/device/crashReports';
import phone from './src/device/phone';

startCrashReports();

const Root = () => <App device={phone} />;

registerRootComponent(Root);
