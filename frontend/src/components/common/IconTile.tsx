import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, type Tone } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'info' }: IconTileProps) {
  return (
    <View style={[styles.tile, { backgroundColor: usePalette().tones[tone].fill }]}>
      <Icon name={icon} color={tone} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
