import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, spacing, TOUCH_TARGET } from '../../styles/tokens';
import { formatElapsed } from '../../utils/meetingTimes';
import { ErrorText } from '../common/ErrorText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import type { Playback } from './usePlayer';

const SKIP_SECONDS = 15;

interface PlayerBarProps {
  playback: Playback;
  durationSeconds: number;
}

export function PlayerBar({ playback, durationSeconds }: PlayerBarProps) {
  const { isPlaying, hasFailed, playFrom, pause } = playback;
  const { t } = useTranslation();
  const palette = usePalette();
  const [trackWidth, setTrackWidth] = useState(1);
  const [draggedSeconds, setDraggedSeconds] = useState<number>();
  const duration = Math.max(durationSeconds, playback.seconds, 1);
  const seconds = draggedSeconds ?? playback.seconds;
  const clampSeconds = (value: number) => Math.min(Math.max(value, 0), duration);
  const getSeconds = ({ x }: { x: number }) => clampSeconds((x / trackWidth) * duration);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onBegin((event) => setDraggedSeconds(getSeconds(event)))
    .onUpdate((event) => setDraggedSeconds(getSeconds(event)))
    .onFinalize((event) => {
      playFrom(getSeconds(event));
      setDraggedSeconds(undefined);
    });
  const primary = { backgroundColor: palette.primary };
  return (
    // Playback runs left to right in every language.
    <View style={[layout.fill, { direction: 'ltr' }]}>
      {hasFailed && <ErrorText message={t('scheduling.recording.playbackFailed')} isCentered />}
      <GestureDetector gesture={drag}>
        <View
          aria-hidden
          style={styles.scrubber}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
        >
          <View style={[styles.track, primary, { flex: seconds }]} />
          <View style={[styles.knob, primary]} />
          <View
            style={[
              styles.track,
              { flex: duration - seconds, backgroundColor: palette.chipOutline },
            ]}
          />
        </View>
      </GestureDetector>
      <View style={layout.row}>
        <View style={styles.elapsed}>
          <Text variant="secondary">{formatElapsed(seconds)}</Text>
        </View>
        <IconButton
          icon="rewind-15"
          label={t('scheduling.recording.back')}
          onPress={() => playFrom(clampSeconds(seconds - SKIP_SECONDS))}
        />
        <Touchable
          aria-label={t(isPlaying ? 'scheduling.recorder.pause' : 'scheduling.recording.play')}
          style={[styles.playButton, primary]}
          onPress={isPlaying ? pause : () => playFrom(seconds < duration - 1 ? seconds : 0)}
        >
          <Icon name={isPlaying ? 'pause' : 'play'} color="onPrimary" size={28} />
        </Touchable>
        <IconButton
          icon="fast-forward-15"
          label={t('scheduling.recording.forward')}
          onPress={() => playFrom(clampSeconds(seconds + SKIP_SECONDS))}
        />
        <View style={styles.duration}>
          <Text variant="secondary">{formatElapsed(duration)}</Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: {
    height: TOUCH_TARGET,
    marginTop: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  track: { height: 4, borderRadius: radius.full },
  knob: { width: 14, height: 14, borderRadius: radius.full },
  playButton: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  elapsed: { flex: 1, alignItems: 'flex-start' },
  duration: { flex: 1, alignItems: 'flex-end' },
});
