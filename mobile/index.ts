import { registerRootComponent } from 'expo';
import { I18nManager } from 'react-native';
import App from './App';
import { registerBackgroundTasks } from './src/app/registerBackgroundTasks';

I18nManager.allowRTL(true);
I18nManager.forceRTL(true);

registerBackgroundTasks();
registerRootComponent(App);
