/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const find = (name) => (existsSync(join(__dirname, name)) ? `./${name}` : undefined);
const files = { android: find('google-services.json'), ios: find('GoogleService-Info.plist') };

/** Crashlytics is linked only when both files are here: its config plugins fail without them. */
module.exports = { firebaseFiles: files.android && files.ios ? files : null };
