import {type ComponentProps, type ReactNode, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HeaderBannerContext} from '../../contexts/HeaderBannerContext';
import {limitFontScale} from '../../styles/amountSize';
import {layout} from '../../styles/layout';
import {MAX_BAR_FONT_SCALE, spacing, typography} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

/** The longest title then still fits on a screen of 320 points. */
const MAX_TITLE_FONT_SCALE = 1.1;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** For a subtitle that must not be cut, such as an amount. */
  canSubtitleWrap?: boolean;
  /** Makes the subtitle a selector. */
  onPressSubtitle?(): void;
  onBack?(): void;
  /** Adds the banner of `HeaderBannerContext`. */
  hasBanner?: boolean;
  /** `HeaderButton` elements. */
  actions?: ReactNode;
  /** Shown below the title. */
  children?: ReactNode;
}

export function HeaderButton(props: ComponentProps<typeof IconButton>) {
  return <IconButton color="onPrimary" {...props} />;
}

export function ScreenHeader({
  title,
  subtitle,
  canSubtitleWrap,
  onPressSubtitle,
  onBack,
  hasBanner,
  actions,
  children,
}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = useContext(HeaderBannerContext);
  const subtitleText = subtitle !== undefined && (
    <AppText
      variant="detail"
      color="onPrimary"
      maxFontSizeMultiplier={limitFontScale(
        subtitle,
        typography.detail.fontSize,
        MAX_BAR_FONT_SCALE,
      )}
      numberOfLines={canSubtitleWrap ? undefined : 1}
      style={layout.shrink}>
      {subtitle}
    </AppText>
  );
  return (
    <View style={[styles.header, {paddingTop: insets.top + spacing.md}]}>
      <View style={styles.titleRow}>
        {onBack && (
          <HeaderButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <View style={layout.fill}>
          <AppText
            role="heading"
            variant="title"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            numberOfLines={1}>
            {title}
          </AppText>
          {onPressSubtitle ? (
            <Touchable onPress={onPressSubtitle} style={styles.selector}>
              {subtitleText}
              <Icon name="chevron-down" size={16} color="onPrimary" />
            </Touchable>
          ) : (
            subtitleText
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
      {hasBanner && banner}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
    backgroundColor: colors.header,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', minHeight: 50},
  backButton: {marginLeft: -spacing.md},
  actions: {flexDirection: 'row', marginRight: -spacing.sm},
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
}));
