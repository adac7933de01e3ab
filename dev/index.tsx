import '@/global.css';
import '@/dev/simulator/browser.css';
import { registerRootComponent } from 'expo';
import { SimulatorPage } from '@/dev/simulator/simulator-page';
import { suppressClickAfterDrag } from '@/dev/simulator/suppress-click-after-drag';

suppressClickAfterDrag();
registerRootComponent(SimulatorPage);
