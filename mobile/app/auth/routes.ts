import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInRoutes = { Welcome: undefined; Code: { email: string } };

export type SignInProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<SignInRoutes, Name>;
