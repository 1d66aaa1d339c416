import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BlockItem } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { ItemMenuButton } from '../common/ItemMenuButton';
import { Text } from '../common/Text';
import { SelectField } from '../form/SelectField';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import type { BlockValues } from './blockSchema';
import { EMPTY_ITEM, MAX_ITEM_COUNT } from './blockTypes';

const ICONS: Record<BlockItem['icon'], IconName> = {
  check: 'check-circle-outline',
  star: 'star-outline',
  home: 'home-outline',
  clock: 'clock-outline',
  shield: 'shield-check-outline',
  chart: 'chart-line',
  heart: 'heart-outline',
  chat: 'message-text-outline',
  pin: 'map-marker-outline',
  tool: 'wrench-outline',
  target: 'bullseye',
  people: 'account-multiple-outline',
};

export type ListBlockType = 'features' | 'testimonial' | 'pricing' | 'faq';

interface ItemsEditorProps {
  control: Control<BlockValues>;
  type: ListBlockType;
}

export function ItemsEditor({ control, type }: ItemsEditorProps) {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'items' });
  const iconOptions = (Object.keys(ICONS) as BlockItem['icon'][]).map((value) => ({
    value,
    label: t(`sites.icons.${value}`),
    icon: ICONS[value],
  }));
  return (
    <>
      {fields.map(({ id }, index) => {
        const title = t(`sites.items.${type}.heading`, { number: index + 1 });
        const bindField = (name: keyof BlockItem) => ({
          control,
          name: `items.${index}.${name}` as const,
        });
        return (
          <Card key={id} variant="padded">
            <View style={styles.header}>
              <Text variant="heading" role="heading" style={layout.fill}>
                {title}
              </Text>
              <ItemMenuButton
                {...{ title, index }}
                count={fields.length}
                onMove={move}
                onRemove={fields.length > 1 ? remove : undefined}
              />
            </View>
            <TextField {...bindField('title')} label={t(`sites.items.${type}.title`)} wrapsText />
            {(type === 'pricing' || type === 'testimonial') && (
              <TextField {...bindField('detail')} label={t(`sites.items.${type}.detail`)} />
            )}
            <TextField {...bindField('text')} label={t(`sites.items.${type}.text`)} multiline />
            {type === 'features' && (
              <SelectField {...bindField('icon')} label={t('sites.icon')} options={iconOptions} />
            )}
            {type === 'pricing' && (
              <SwitchField {...bindField('highlighted')} label={t('sites.highlighted')} />
            )}
          </Card>
        );
      })}
      <Button
        variant="tonal"
        icon="plus"
        label={t(`sites.items.${type}.add`)}
        disabled={fields.length >= MAX_ITEM_COUNT}
        onPress={() => append(EMPTY_ITEM)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
    marginEnd: -spacing.md,
  },
});
