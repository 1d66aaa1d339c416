import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';

import type { FormField } from '../../services/generated/api';
import type { Tone } from '../../styles/tokens';
import type { ValueType } from '../../utils/customValues';
import type { IconName } from '../common/Icon';

export type FieldType = FormField['type'];
type ContactField =
  | 'fullName'
  | 'firstName'
  | 'lastName'
  | 'email'
  | 'phone'
  | 'company'
  | 'jobTitle'
  | 'address'
  | 'website'
  | 'emailSubscribed'
  | 'smsSubscribed';

interface FieldTypeDefinition {
  icon: IconName;
  tone: Tone;
  /** The contact fields that an answer of this type can fill. */
  contactFields: ContactField[];
}

export const MAX_FIELD_COUNT = 40;

export const FIELD_TYPES: Record<FieldType, FieldTypeDefinition> = {
  text: {
    icon: 'text-short',
    tone: 'info',
    contactFields: [
      'fullName',
      'firstName',
      'lastName',
      'company',
      'jobTitle',
      'address',
      'website',
    ],
  },
  long_text: { icon: 'text-long', tone: 'info', contactFields: ['address'] },
  email: { icon: 'email-outline', tone: 'teal', contactFields: ['email'] },
  phone: { icon: 'phone-outline', tone: 'teal', contactFields: ['phone'] },
  number: { icon: 'numeric', tone: 'warning', contactFields: [] },
  date: { icon: 'calendar-outline', tone: 'warning', contactFields: [] },
  choice: { icon: 'radiobox-marked', tone: 'violet', contactFields: [] },
  multiple_choice: { icon: 'checkbox-marked-outline', tone: 'violet', contactFields: [] },
  consent: {
    icon: 'shield-check-outline',
    tone: 'success',
    contactFields: ['emailSubscribed', 'smsSubscribed'],
  },
};

/** The types of custom field that an answer of each type can fill. */
export const CUSTOM_VALUE_TYPES: Record<FieldType, ValueType[]> = {
  text: ['text', 'link'],
  long_text: ['text'],
  email: ['text'],
  phone: ['text'],
  number: ['number', 'money'],
  date: ['date'],
  choice: ['choice', 'text'],
  multiple_choice: ['text'],
  consent: ['checkbox'],
};

const IDENTIFYING_FIELDS = ['fullName', 'firstName', 'lastName', 'company', 'email', 'phone'];

export const hasOptions = (type: FieldType) => type === 'choice' || type === 'multiple_choice';

export function canCreateContact(fields: FormField[]): boolean {
  return fields.some(({ contactField }) => IDENTIFYING_FIELDS.includes(contactField));
}

/** Builds a field. The first email or phone field of a form fills the contact's. */
export function createField(type: FieldType, otherFields: FormField[], t: TFunction): FormField {
  const isContactDetail = type === 'email' || type === 'phone';
  const isMapped = isContactDetail && !otherFields.some((field) => field.contactField === type);
  return {
    key: `field-${randomUUID().slice(0, 8)}`,
    type,
    label: isContactDetail ? t(`forms.types.${type}`) : '',
    required: false,
    options: hasOptions(type) ? ['', ''] : [],
    contactField: isMapped ? type : '',
  };
}

export function createContactFields(t: TFunction): FormField[] {
  const name = { key: 'name', label: t('forms.nameLabel'), contactField: 'fullName' } as const;
  return [
    { ...createField('text', [], t), ...name, required: true },
    { ...createField('email', [], t), key: 'email', required: true },
    { ...createField('phone', [], t), key: 'phone' },
  ];
}
