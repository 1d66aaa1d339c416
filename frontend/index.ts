import { registerRootComponent } from 'expo';

import { createApp } from './src/createApp';
import { deviceServices } from './src/services/deviceServices';

registerRootComponent(createApp(deviceServices));
