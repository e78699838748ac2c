// First, so that a crash while the rest loads is reported too.
import '@/lib/device/crashReports';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { holdSplash } from '@/lib/device/splash';

holdSplash();
registerRootComponent(App);
