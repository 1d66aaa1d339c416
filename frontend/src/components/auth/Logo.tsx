import { Image } from 'expo-image';

export function Logo({ size }: { size: number }) {
  return (
    <Image source={require('../../../assets/mark.png')} style={{ width: size, height: size }} />
  );
}
