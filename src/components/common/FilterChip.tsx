import {useState} from 'react';
import type {Option} from '../../types/option';
import {Chip} from './Chip';
import {OptionSheet} from './OptionSheet';

interface FilterChipProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** Null is no filter, and shows the title. */
  value: Value;
  onSelect(value: Value): unknown;
}

export function FilterChip<Value extends string | null>(
  props: FilterChipProps<Value>,
) {
  const [isOpen, setIsOpen] = useState(false);
  const activeOption = props.options.find(
    ({value}) => value !== null && value === props.value,
  );
  return (
    <>
      <Chip
        label={activeOption?.label ?? props.title}
        trailingIcon="chevron-down"
        isSelected={activeOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
