import { Image } from 'react-native';

export function Logo({ size }: { size: number }) {
  return (
    <Image
      source={require('@/assets/logo.png')}
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
