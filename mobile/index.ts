// First, so that a crash while the rest loads is reported too.
import '@/lib/device/crashReports';
// Next, so that a browser is asked early whether this tab may open the books.
import '@/lib/device/activeTab';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { holdSplash } from '@/lib/device/splash';

holdSplash();
registerRootComponent(App);
