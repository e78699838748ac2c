import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CodeScreen } from './CodeScreen';
import type { SignInRoutes } from './routes';
import { WelcomeScreen } from './WelcomeScreen';

const Stack = createNativeStackNavigator<SignInRoutes>();

export default function SignInStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
