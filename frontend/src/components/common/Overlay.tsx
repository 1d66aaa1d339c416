import { type ReactNode, useState } from 'react';
import { Pressable, type StyleProp, useWindowDimensions, type ViewStyle } from 'react-native';
import Modal, { type ModalProps } from 'react-native-modal';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { MOTION_DURATION_MS } from '../../styles/tokens';
import { OverlayLayer } from './OverlayLayer';

interface OverlayProps {
  isVisible: boolean;
  motion: 'slide' | 'fade';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onClose(): void;
}

/** Modal measures its backdrop once, so a resized window would leave a gap. */
function WindowModal(props: Partial<ModalProps> & { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  return <Modal {...props} deviceWidth={width} deviceHeight={height} />;
}

/** A modal in a portal. It opens no native window, since iOS cannot open one as another closes. */
export function Overlay({ isVisible, motion, style, children, onClose }: OverlayProps) {
  const palette = usePalette();
  const duration = useReducedMotion() ? 1 : MOTION_DURATION_MS;
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  if (!isMounted) return null;
  // The library's own backdrop is a control without a label.
  const backdrop = (
    // eslint-disable-next-line no-restricted-syntax
    <Pressable
      accessible={false}
      focusable={false}
      style={[layout.fill, { backgroundColor: palette.scrim }]}
      onPress={onClose}
    />
  );
  return (
    <Portal>
      <OverlayLayer
        isOpen={isVisible}
        pointerEvents={isVisible ? 'auto' : 'none'}
        onAccessibilityEscape={onClose}
      >
        <WindowModal
          isVisible={isVisible}
          coverScreen={false}
          customBackdrop={backdrop}
          backdropOpacity={0.5}
          animationIn={motion === 'slide' ? 'slideInUp' : 'fadeIn'}
          animationOut={motion === 'slide' ? 'slideOutDown' : 'fadeOut'}
          animationInTiming={duration}
          animationOutTiming={duration}
          backdropTransitionInTiming={duration}
          backdropTransitionOutTiming={duration}
          style={style}
          onBackButtonPress={onClose}
          onModalHide={() => setIsMounted(false)}
        >
          {children}
        </WindowModal>
      </OverlayLayer>
    </Portal>
  );
}
