// Keeps every file of the web app, lazy screens included, so that it opens with no connection.
//
// A new release waits until the app's tabs are closed: taking over at once would delete the lazy screens that an
// open tab has yet to load. API requests pass by untouched.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// @ts-expect-error The build defines APP_FILES.
precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));
clientsClaim();
