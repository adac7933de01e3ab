import '@/global.css';
import '@/dev/simulator/browser.css';
import { registerRootComponent } from 'expo';
import { applyFontScale } from '@/dev/simulator/apply-font-scale';
import { SimulatorPage } from '@/dev/simulator/simulator-page';
import { suppressClickAfterDrag } from '@/dev/simulator/suppress-click-after-drag';

suppressClickAfterDrag();
if (window.initialFontScale) applyFontScale(window.initialFontScale);
registerRootComponent(SimulatorPage);
