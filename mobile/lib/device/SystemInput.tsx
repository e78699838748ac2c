export { TextInput as SystemInput } from 'react-native';
