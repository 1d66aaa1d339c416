import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { type Option, OptionSheet } from '../common/OptionSheet';
import { Pill } from '../common/Pill';

interface MappingRowsProps {
  rows: { name: string; subtitle?: string; target: string | null }[];
  options: Option<string | null>[];
  /** The option that applies to a row without a target. */
  defaultTarget?: string | null;
  onChange(name: string, target: string | null): void;
}

/** A file's columns, stages or owners, each with what it is imported as. */
export function MappingRows({ rows, options, defaultTarget = null, onChange }: MappingRowsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const sheet = useDisclosure();
  const [openName, setOpenName] = useState('');
  const getLabel = (target: string | null) =>
    options.find(({ value }) => value === (target ?? defaultTarget))?.label ?? '';
  return (
    <>
      <Card>
        {rows.map(({ name, subtitle, target }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={subtitle}
            trailing={
              <View style={isLargeText ? styles.wideTarget : styles.target}>
                <Pill tone={target ? 'info' : 'neutral'} label={getLabel(target)} />
              </View>
            }
            hasChevron
            onPress={() => {
              setOpenName(name);
              sheet.open();
            }}
          />
        ))}
      </Card>
      <OptionSheet
        {...sheet.props}
        title={t('imports.importAs', { column: openName })}
        options={options}
        value={rows.find(({ name }) => name === openName)?.target ?? defaultTarget}
        onSelect={(target) => onChange(openName, target)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  wideTarget: { maxWidth: '100%' },
  target: { maxWidth: '45%' },
});
