import type { FieldValues } from 'react-hook-form';

import { useMembers } from '../../hooks/useMembers';
import { Avatar } from '../common/Avatar';
import { SelectField, type SelectFieldProps } from './SelectField';

/** Chooses a staff member. The value is their user id. */
export function MemberField<Values extends FieldValues>(
  props: Omit<SelectFieldProps<Values, string>, 'options'>,
) {
  const options = useMembers().members.map((member) => ({
    value: member.userId,
    label: member.displayName,
    description: member.email,
    leading: <Avatar name={member.displayName} />,
  }));
  return <SelectField {...props} options={options} />;
}
