import {useState} from 'react';
import type {Option} from '../../types/option';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';
import {OptionSheet} from './OptionSheet';

interface OptionRowProps<Value> {
  icon?: IconName;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect(value: Value): unknown;
}

/** A row that shows the selected option and opens the others. */
export function OptionRow<Value extends string | null>({
  icon,
  ...props
}: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={props.title}
        value={props.options.find(({value}) => value === props.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
