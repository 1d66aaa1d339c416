/** The block form's values. A button's link is edited as a destination and a typed address. */
import { z } from 'zod';

import { i18n } from '../../i18n';
import type { Block, BlockItem } from '../../services/generated/api';
import { getCallUrl, getWebUrl } from '../../utils/links';
import {
  optionalEmail,
  optionalId,
  optionalPhone,
  optionalText,
  optionalWebAddress,
} from '../../utils/validation';
import { type BlockType, hasPart } from './blockTypes';

export const TYPED_DESTINATIONS = {
  url: { schema: optionalWebAddress, buildLink: getWebUrl },
  email: { schema: optionalEmail, buildLink: (email: string) => `mailto:${email}` },
  phone: {
    schema: optionalPhone,
    buildLink: (phone: string) => getCallUrl(phone).replace(/,.*/, ''),
  },
};

export function isTypedDestination(value: string): value is keyof typeof TYPED_DESTINATIONS {
  return value in TYPED_DESTINATIONS;
}

const itemSchema = z
  .object({
    title: optionalText(160),
    text: optionalText(1000),
    detail: optionalText(80),
    icon: z.custom<BlockItem['icon']>(),
    highlighted: z.boolean(),
  })
  .refine(({ title, text }) => Boolean(title || text), {
    path: ['title'],
    error: () => i18n.t('common.required'),
  });

const valuesSchema = z.object({
  type: z.custom<BlockType>(),
  eyebrow: optionalText(60),
  heading: optionalText(160),
  text: optionalText(5000),
  imageId: optionalId,
  imageUrl: z.string().nullable(),
  imageAlt: optionalText(200),
  artwork: z.custom<Block['artwork']>(),
  buttonLabel: optionalText(40),
  /** '', an anchor such as '#form', a path such as '/about', or a key of TYPED_DESTINATIONS. */
  destination: z.string(),
  address: optionalText(2000),
  formId: optionalId,
  bookingPageId: optionalId,
  items: z.array(itemSchema),
});

export type BlockValues = z.infer<typeof valuesSchema>;

function listRequiredNames(values: BlockValues): (keyof BlockValues)[] {
  const { type, destination } = values;
  const isRequired: Partial<Record<keyof BlockValues, boolean>> = {
    heading: type === 'hero' || type === 'cta',
    text: type === 'text' && !values.heading,
    imageId: type === 'image',
    imageAlt: values.imageId !== null,
    formId: type === 'form',
    bookingPageId: type === 'booking',
    buttonLabel: destination !== '',
    address: isTypedDestination(destination),
  };
  return (Object.keys(isRequired) as (keyof BlockValues)[]).filter((name) => isRequired[name]);
}

export const blockSchema = valuesSchema.superRefine((values, context) => {
  const addError = (name: string, message: string) =>
    context.addIssue({ code: 'custom', path: [name], message });
  for (const name of listRequiredNames(values)) {
    if (!values[name]) addError(name, i18n.t('common.required'));
  }
  if (isTypedDestination(values.destination)) {
    const { error } = TYPED_DESTINATIONS[values.destination].schema.safeParse(values.address);
    error?.issues.forEach(({ message }) => addError('address', message));
  }
});

function splitLink(link: string): Pick<BlockValues, 'destination' | 'address'> {
  if (link.startsWith('mailto:'))
    return { destination: 'email', address: link.replace('mailto:', '') };
  if (link.startsWith('tel:')) return { destination: 'phone', address: link.replace('tel:', '') };
  return /^http/i.test(link)
    ? { destination: 'url', address: link }
    : { destination: link, address: '' };
}

export function toBlockValues(block: Block): BlockValues {
  return { ...block, ...splitLink(block.buttonLink) };
}

export function applyBlockValues(
  block: Block,
  { destination, address, ...values }: BlockValues,
): Block {
  const buttonLink = isTypedDestination(destination)
    ? TYPED_DESTINATIONS[destination].buildLink(address)
    : destination;
  const buttonLabel = hasPart(block.type, 'button') && !buttonLink ? '' : values.buttonLabel;
  const imageUrl = values.imageId && values.imageUrl;
  return { ...block, ...values, imageUrl, buttonLabel, buttonLink, isSample: false };
}
