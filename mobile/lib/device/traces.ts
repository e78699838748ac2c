import { Directory, Paths } from 'expo-file-system';
import { dismissAllNotificationsAsync, unregisterForNotificationsAsync } from 'expo-notifications';
import { outgoingFolder } from './files';

/** Where Expo's libraries keep their copies, which for a photo still say where it was taken. */
const libraryFolders = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** Removes what an account leaves on the phone outside its books: exports, picked files and notifications. */
export async function forgetTraces(): Promise<void> {
  for (const folder of [
    outgoingFolder(),
    ...libraryFolders.map((name) => new Directory(Paths.cache, name)),
  ]) {
    if (folder.exists) folder.delete();
  }
  // After a sign-out with no signal the server goes on pushing, so the token itself is given up.
  // That can wait for a connection, and signing out must not.
  void Promise.allSettled([dismissAllNotificationsAsync(), unregisterForNotificationsAsync()]);
}
