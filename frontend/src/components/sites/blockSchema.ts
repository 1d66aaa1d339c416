/** The block form's values. A button's link is edited as a destination and a typed address. */
import * as v from 'valibot';

import { i18n } from '../../i18n';
import type { Block, BlockItem } from '../../services/generated/api';
import { getCallUrl, getWebUrl } from '../../utils/links';
import {
  anyValue,
  checkFields,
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

const itemSchema = v.pipe(
  v.object({
    title: optionalText(160),
    text: optionalText(1000),
    detail: optionalText(80),
    icon: anyValue<BlockItem['icon']>(),
    highlighted: v.boolean(),
  }),
  v.forward(
    v.check(
      ({ title, text }) => Boolean(title || text),
      () => i18n.t('common.required'),
    ),
    ['title'],
  ),
);

const valuesSchema = v.object({
  type: anyValue<BlockType>(),
  eyebrow: optionalText(60),
  heading: optionalText(160),
  text: optionalText(5000),
  imageId: optionalId,
  imageUrl: v.nullable(v.string()),
  imageAlt: optionalText(200),
  artwork: anyValue<Block['artwork']>(),
  buttonLabel: optionalText(40),
  /** '', an anchor such as '#form', a path such as '/about', or a key of TYPED_DESTINATIONS. */
  destination: v.string(),
  address: optionalText(2000),
  formId: optionalId,
  bookingPageId: optionalId,
  items: v.array(itemSchema),
});

export type BlockValues = v.InferOutput<typeof valuesSchema>;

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

export const blockSchema = v.pipe(
  valuesSchema,
  checkFields((values) => {
    const missingNames = listRequiredNames(values).filter((name) => !values[name]);
    const addressError = isTypedDestination(values.destination)
      ? v.safeParse(TYPED_DESTINATIONS[values.destination].schema, values.address).issues?.[0]
          .message
      : undefined;
    return {
      address: addressError,
      ...Object.fromEntries(missingNames.map((name) => [name, i18n.t('common.required')])),
    };
  }),
);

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
