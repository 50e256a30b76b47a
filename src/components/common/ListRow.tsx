import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Partial<
  Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled' | 'onPress'>
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  value?: string;
  badge?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export const Chevron = () => <Icon name="chevron-right" size={18} />;

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  badge,
  trailing,
  isDestructive,
  onPress,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {icon ? (
        <IconCircle
          icon={icon}
          tone={isDestructive ? 'danger' : 'accent'}
          size={32}
        />
      ) : (
        leading
      )}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText color={isDestructive ? 'danger' : 'text'}>{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText color="textSecondary" style={styles.titles}>
            {value}
          </AppText>
        )}
        {badge}
      </View>
      {trailing ?? (onPress && !isDestructive && <Chevron />)}
    </>
  );
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  // The value moves below the title when the two do not fit side by side.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
  titles: {maxWidth: '100%'},
});
