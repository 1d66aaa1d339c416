import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { layout } from '../../styles/layout';
import { DATE_FORMAT, TIME_FORMAT } from '../../utils/dates';
import { type ActionParams, getParam } from '../actions/params';
import { Chip } from '../common/Chip';
import { OptionSheet } from '../common/OptionSheet';
import { Switch } from '../common/Switch';
import { Text } from '../common/Text';
import { DateInput } from '../form/DateInput';
import { FieldMessage } from '../form/FieldMessage';
import { OutlinedInput } from '../form/OutlinedInput';
import { PickerInput } from '../form/PickerInput';
import { DEFAULT_TIME, TimeInput } from '../form/TimeInput';
import { type EditorOption, findAmountSource, formatOption } from './options';

interface OptionInputProps {
  option: EditorOption;
  params: ActionParams;
  onChange(value: string | boolean | string[]): void;
}

/** Edits one option of a trigger or of a built-in step. */
export function OptionInput({ option, params, onChange }: OptionInputProps) {
  const { name, kind, label, required, choices } = option;
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const text = getParam(params, name);

  switch (kind) {
    case 'boolean':
      return (
        <View style={layout.row}>
          <Text style={layout.fill}>{label}</Text>
          <Switch label={label} value={params[name] === true} onChange={onChange} />
        </View>
      );
    case 'choice':
      return (
        <>
          <PickerInput
            label={label}
            text={formatOption(option, params) || (required || text ? '' : t('workflows.any'))}
            onPress={sheet.open}
          />
          <OptionSheet
            {...sheet.props}
            title={label}
            options={required ? choices : [{ value: '', label: t('workflows.any') }, ...choices]}
            value={text}
            onSelect={onChange}
          />
        </>
      );
    case 'choices': {
      const values = text.split(',').filter(Boolean);
      const toggleValue = (value: string) =>
        onChange(
          values.includes(value) ? values.filter((each) => each !== value) : [...values, value],
        );
      return (
        <>
          <Text variant="secondary">{label}</Text>
          <View style={layout.wrap}>
            {choices.map((choice) => (
              <Chip
                key={choice.value}
                label={choice.label}
                isSelected={values.includes(choice.value)}
                onPress={() => toggleValue(choice.value)}
              />
            ))}
          </View>
        </>
      );
    }
    case 'date':
      return <DateInput label={label} value={text || null} onChange={onChange} />;
    case 'time':
      return <TimeInput label={label} value={text || null} onChange={onChange} />;
    case 'dateTime': {
      const date = text ? moment(text).format(DATE_FORMAT) : null;
      const time = text ? moment(text).format(TIME_FORMAT) : DEFAULT_TIME;
      return (
        <>
          <DateInput
            label={label}
            value={date}
            onChange={(value) => onChange(moment(`${value}T${time}`).toISOString())}
            onClear={() => onChange('')}
          />
          {date && (
            <TimeInput
              label={t('common.time')}
              value={time}
              onChange={(value) => onChange(moment(`${date}T${value}`).toISOString())}
            />
          )}
        </>
      );
    }
    default: {
      const amountSource = findAmountSource(option, params);
      return (
        <View>
          <OutlinedInput
            label={label}
            value={text}
            inputMode={kind === 'number' ? 'numeric' : 'text'}
            autoCapitalize="none"
            onChangeText={onChange}
          />
          <FieldMessage help={amountSource && t(`workflows.currencyOf.${amountSource}`)} />
        </View>
      );
    }
  }
}
