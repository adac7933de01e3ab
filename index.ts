import * as SplashScreen from 'expo-splash-screen';
import { registerApp } from '@/app/register-app';
import { defineBackgroundTasks } from '@/device/background-tasks';
import { createDeviceServices } from '@/device/device-services';
import { createApplication } from '@/lib/application';

// The root component hides the splash screen once the database is open.
void SplashScreen.preventAutoHideAsync();

const application = createApplication(createDeviceServices());
defineBackgroundTasks(application);
registerApp(application);
