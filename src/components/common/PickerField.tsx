import {Picker} from '@react-native-picker/picker';
import {type ReactNode, useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {Option} from '../../types/option';
import {Dialog} from './Dialog';
import {Touchable} from './Touchable';
import {useFocusRing} from './useFocusRing';

interface PickerFieldProps<Value> {
  /** The accessible name, and the title of the picker. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): unknown;
  /** What the field looks like. */
  children: ReactNode;
}

const renderItems = (options: readonly Option<string>[]) =>
  options.map(option => <Picker.Item key={option.value} {...option} />);

/** Opens the system's picker. Only on iOS does that picker have no closed state of its own. */
export function PickerField<Value extends string>(
  props: PickerFieldProps<Value>,
) {
  return Platform.OS === 'ios' ? (
    <WheelPickerField {...props} />
  ) : (
    <MenuPickerField {...props} />
  );
}

function MenuPickerField<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: PickerFieldProps<Value>) {
  const styles = useStyles();
  const {focusHandlers, ringStyle} = useFocusRing();
  // The closed menu shows none of its options, and there are about 160 currencies.
  const hasAllOptions = useDeferredValue(true, false);
  const menuOptions = hasAllOptions
    ? options
    : options.filter(option => option.value === value);
  return (
    <View>
      <View aria-hidden style={[styles.field, ringStyle]}>
        {children}
      </View>
      <Picker<Value | ''>
        {...focusHandlers}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value ?? ''}
        onValueChange={selectedValue =>
          selectedValue !== '' && onChange(selectedValue)
        }
        style={styles.overlay}>
        {renderItems(
          value === null ? [{value: '', label}, ...menuOptions] : menuOptions,
        )}
      </Picker>
    </View>
  );
}

function WheelPickerField<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: PickerFieldProps<Value>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [wheelValue, setWheelValue] = useState<Value>();
  const closeDialog = () => setWheelValue(undefined);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options.find(option => option.value === value)?.label}
        onPress={() => setWheelValue(value ?? options[0]?.value)}>
        {children}
      </Touchable>
      {wheelValue !== undefined && (
        <Dialog
          title={label}
          confirmLabel={t('common.done')}
          onConfirm={() => {
            closeDialog();
            return onChange(wheelValue);
          }}
          onCancel={closeDialog}>
          <Picker
            selectedValue={wheelValue}
            onValueChange={setWheelValue}
            itemStyle={styles.wheelItem}>
            {renderItems(options)}
          </Picker>
        </Dialog>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {
    marginHorizontal: -spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
  overlay: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    height: '100%',
    opacity: 0,
  },
  wheelItem: {color: colors.text},
}));
