import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CodeScreen } from './CodeScreen';
import type { SignInRoutes } from './routes';
import { EmailScreen } from './EmailScreen';

const Stack = createNativeStackNavigator<SignInRoutes>();

export default function SignInStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
