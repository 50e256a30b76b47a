import {View} from 'react-native';
import type {Option} from '../../types/option';
import {BottomSheet} from './BottomSheet';
import {Icon} from './Icon';
import {ListRow} from './ListRow';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onSelect(value: Value): unknown;
  /** Also called after a selection. */
  onClose(): void;
}

/** A single choice from a short list. */
export function OptionSheet<Value extends string | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet title={title} onRequestClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            trailing={
              option.value === value && <Icon name="check" color="accent" />
            }
            onPress={() => {
              onClose();
              return onSelect(option.value);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
