/** The Android widget. The library calls these components as plain functions, so they can use no hook or fragment. */
'use no memo';

import {EXPENSE_KINDS} from '@tallygoose/core';
import {
  type ColorProp,
  FlexWidget,
  type FlexWidgetStyle,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import {radii, spacing, type Theme} from '../../../styles/theme';
import {
  WIDGET_PERIODS,
  type WidgetAmounts,
  type WidgetEntry,
  type WidgetSnapshot,
} from '../../widgets';

/** From this width in dp, a period's name is beside its amounts instead of above them. */
const WIDE_LAYOUT_MIN_WIDTH = 250;

/** The heights in dp that the layouts need. In a shorter widget, as on a phone in landscape, they are scaled down. */
const LAYOUT_HEIGHTS = {wide: 144, narrow: 168};

interface SpendingWidgetProps {
  theme: Theme;
  width: number;
  height: number;
  snapshot: WidgetSnapshot;
  entry: WidgetEntry;
}

export function SpendingWidget({
  theme,
  width,
  height,
  snapshot,
  entry,
}: SpendingWidgetProps) {
  const isWide = width >= WIDE_LAYOUT_MIN_WIDTH;
  const scale = Math.min(
    1,
    height / LAYOUT_HEIGHTS[isWide ? 'wide' : 'narrow'],
  );
  const styles = createStyles(theme, isWide, scale);
  const {title, url, labels} = snapshot;

  const renderRow = (
    name: string,
    texts: WidgetAmounts,
    textStyle: TextWidgetStyle,
  ) => (
    <FlexWidget key={name} style={name ? styles.periodRow : styles.headerRow}>
      {!isWide && name !== '' && <TextLine text={name} style={styles.label} />}
      <FlexWidget style={styles.cells}>
        {isWide && (
          <FlexWidget style={styles.nameCell}>
            <TextLine text={name} style={styles.label} />
          </FlexWidget>
        )}
        {EXPENSE_KINDS.map(kind => (
          <FlexWidget key={kind} style={styles.amountCell}>
            <TextLine text={texts[kind]} style={textStyle} />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{uri: url}}
      accessibilityLabel={describeEntry(snapshot, entry)}
      style={styles.card}>
      <TextWidget
        text={title}
        maxLines={1}
        truncate="END"
        allowFontScaling={false}
        style={styles.title}
      />
      {renderRow('', labels, styles.columnLabel)}
      {WIDGET_PERIODS.map(period =>
        renderRow(labels[period], entry[period], styles.amount),
      )}
    </FlexWidget>
  );
}

export function EmptyWidget({theme, message}: {theme: Theme; message: string}) {
  const styles = createStyles(theme, false, 1);
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={message}
      style={styles.card}>
      <TextWidget text={message} style={styles.title} />
    </FlexWidget>
  );
}

/** Shrinks its text to fit, which on Android requires a fixed width and height. An amount is never truncated. */
function TextLine({text, style}: {text: string; style: TextWidgetStyle}) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      allowFontScaling={false}
      style={style}
    />
  );
}

/** The widget is drawn as one image, so a screen reader gets its whole content from this text. */
function describeEntry(
  {title, labels}: WidgetSnapshot,
  entry: WidgetEntry,
): string {
  const periodDescriptions = WIDGET_PERIODS.map(period =>
    [
      labels[period],
      ...EXPENSE_KINDS.map(kind => `${labels[kind]} ${entry[period][kind]}`),
    ].join(', '),
  );
  return [title, ...periodDescriptions].join('. ');
}

function createStyles({colors}: Theme, isWide: boolean, scale: number) {
  const color = colors.onPrimary as ColorProp;
  const textAlign = isWide ? 'right' : 'left';
  const createLineStyle = (fontSize: number): TextWidgetStyle => ({
    width: 'match_parent',
    height: Math.ceil(fontSize * scale * 1.4),
    color,
    fontSize: fontSize * scale,
    adjustsFontSizeToFit: true,
  });
  const label = createLineStyle(isWide ? 12 : 11);
  return {
    card: {
      width: 'match_parent',
      height: 'match_parent',
      justifyContent: 'center',
      padding: (isWide ? spacing.lg : spacing.md) * scale,
      borderRadius: radii.lg,
      backgroundColor: colors.header as ColorProp,
    },
    title: {color, fontSize: 14 * scale, fontWeight: '600'},
    headerRow: {width: 'match_parent'},
    periodRow: {
      width: 'match_parent',
      height: 0,
      flex: 1,
      justifyContent: 'center',
    },
    cells: {
      width: 'match_parent',
      flexDirection: 'row',
      alignItems: 'center',
      flexGap: spacing.sm,
    },
    nameCell: {width: 0, flex: 2},
    amountCell: {width: 0, flex: 3},
    label,
    columnLabel: {...label, textAlign},
    amount: {
      ...createLineStyle(isWide ? 17 : 13),
      textAlign,
      fontWeight: '600',
    },
  } satisfies Record<string, FlexWidgetStyle | TextWidgetStyle>;
}
