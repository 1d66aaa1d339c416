import { randomUUID } from 'expo-crypto';
import isEqual from 'fast-deep-equal';

import type { Block, BlockItem } from '../../services/generated/api';
import type { Tone } from '../../styles/tokens';
import type { IconName } from '../common/Icon';

export type BlockType = Block['type'];
type BlockPart = 'intro' | 'image' | 'button' | 'items';

export const MAX_BLOCK_COUNT = 40;
export const MAX_ITEM_COUNT = 12;

export const BLOCK_TYPES: Record<BlockType, { icon: IconName; tone: Tone; parts: BlockPart[] }> = {
  hero: { icon: 'page-layout-header', tone: 'violet', parts: ['intro', 'image', 'button'] },
  text: { icon: 'text-long', tone: 'info', parts: ['intro', 'image', 'button'] },
  image: { icon: 'image-outline', tone: 'info', parts: ['image'] },
  form: { icon: 'form-select', tone: 'warning', parts: ['intro'] },
  booking: { icon: 'calendar-check', tone: 'warning', parts: ['intro'] },
  features: { icon: 'view-grid-outline', tone: 'teal', parts: ['intro', 'items'] },
  testimonial: { icon: 'format-quote-open', tone: 'teal', parts: ['intro', 'items'] },
  pricing: { icon: 'tag-outline', tone: 'success', parts: ['intro', 'items', 'button'] },
  faq: { icon: 'help-circle-outline', tone: 'teal', parts: ['intro', 'items'] },
  cta: { icon: 'bullhorn-outline', tone: 'violet', parts: ['intro', 'button'] },
};

export const EMPTY_ITEM: BlockItem = {
  title: '',
  text: '',
  detail: '',
  icon: 'check',
  highlighted: false,
};

export const hasPart = (type: BlockType, part: BlockPart) => BLOCK_TYPES[type].parts.includes(part);

export function createBlock(type: BlockType): Block {
  return {
    id: randomUUID(),
    type,
    eyebrow: '',
    heading: '',
    text: '',
    imageId: null,
    imageUrl: null,
    imageAlt: '',
    artwork: type === 'hero' ? 'shapes' : '',
    buttonLabel: '',
    buttonLink: '',
    formId: null,
    bookingPageId: null,
    items: hasPart(type, 'items') ? [EMPTY_ITEM] : [],
    isSample: false,
  };
}

/** Compares what the user edits. An image's signed URL changes between requests. */
export function haveSameContent(first: Block[], second: Block[]): boolean {
  const omitUrls = (blocks: Block[]) => blocks.map((block) => ({ ...block, imageUrl: null }));
  return isEqual(omitUrls(first), omitUrls(second));
}
