import { Image } from 'expo-image';
import { useState } from 'react';

import { Text } from '../common/Text';

const PLACEHOLDER_STYLE = { width: '100%', aspectRatio: 2 } as const;

/** An image at its own size, or at the text's width if that is smaller. */
export function RichTextImage({ src, alt }: { src: string; alt: string }) {
  const [size, setSize] = useState<{ maxWidth: number; aspectRatio: number }>();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return alt ? <Text color="secondary">{alt}</Text> : null;
  return (
    <Image
      source={{ uri: src }}
      alt={alt}
      contentFit="contain"
      style={[PLACEHOLDER_STYLE, size]}
      onLoad={({ source: { width, height } }) =>
        setSize((current) => current ?? { maxWidth: width, aspectRatio: width / height })
      }
      onError={() => setHasFailed(true)}
    />
  );
}
