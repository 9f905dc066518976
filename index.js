import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createServices } from './src/services';

const services = createServices();

registerRootComponent(() => <App services={services} />);
