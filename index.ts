import { registerRootComponent } from 'expo';
import { GearSearchApp } from './app/GearSearchApp';

registerRootComponent(GearSearchApp);
