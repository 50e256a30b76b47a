import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLedgers} from '../../contexts/LedgerContext';
import {layout} from '../../styles/layout';
import {radii, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {LedgerTabName} from '../../types/routes';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {Logo} from '../common/Logo';
import {Touchable} from '../common/Touchable';
import {getSharingIcon} from './ledgerSharing';
import {TAB_ICONS} from './ledgerTabs';

const TAB_NAMES = Object.keys(TAB_ICONS) as LedgerTabName[];
/** The longest tab label then still fits on one line. */
const MAX_LABEL_FONT_SCALE = 1.2;

interface SidebarProps {
  /** The ledger whose sections are listed. */
  ledgerId: string;
  /** The name of the visible screen or tab. */
  routeName: string;
  onOpenLedger(ledgerId: string, tabName?: LedgerTabName): void;
  onOpenLedgerList(): void;
  onOpenSettings(): void;
}

export function Sidebar({
  ledgerId,
  routeName,
  onOpenLedger,
  onOpenLedgerList,
  onOpenSettings,
}: SidebarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const ledgers = useLedgers();
  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        {borderTopWidth: insets.top, paddingBottom: insets.bottom + spacing.md},
      ]}>
      <View style={styles.brand}>
        <Logo size={36} />
        <AppText variant="heading" allowFontScaling={false}>
          {t('common.appName')}
        </AppText>
      </View>
      <ScrollView>
        <SidebarItem
          icon="book"
          label={t('ledgers.title')}
          isSelected={routeName === 'LedgerList'}
          onPress={onOpenLedgerList}
        />
        <View style={styles.separator} />
        {ledgers.map(ledger => (
          <View key={ledger.id}>
            <SidebarItem
              icon={getSharingIcon(ledger)}
              label={ledger.name}
              onPress={() => onOpenLedger(ledger.id)}
            />
            {ledger.id === ledgerId && (
              <View role="tablist" aria-label={ledger.name} style={styles.tabs}>
                {TAB_NAMES.map(tabName => (
                  <SidebarItem
                    key={tabName}
                    isTab
                    icon={TAB_ICONS[tabName]}
                    label={t(`common.tabs.${tabName}`)}
                    isSelected={tabName === routeName}
                    onPress={() => onOpenLedger(ledger.id, tabName)}
                  />
                ))}
              </View>
            )}
          </View>
        ))}
      </ScrollView>
      <SidebarItem
        icon="settings"
        label={t('settings.title')}
        isSelected={routeName === 'Settings'}
        onPress={onOpenSettings}
      />
    </View>
  );
}

interface SidebarItemProps {
  icon: IconName;
  label: string;
  isTab?: boolean;
  isSelected?: boolean;
  onPress(): void;
}

function SidebarItem({
  icon,
  label,
  isTab,
  isSelected,
  onPress,
}: SidebarItemProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isTab ? 'tab' : 'button'}
      aria-selected={isTab && isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selectedItem]}>
      <Icon
        name={icon}
        size={18}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
      <AppText
        variant="label"
        color={isSelected ? 'accent' : 'text'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        numberOfLines={2}
        style={layout.fill}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  sidebar: {
    width: 240,
    paddingHorizontal: spacing.md,
    // The top border lies behind the status bar, whose text is white.
    borderTopColor: colors.header,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.headerHeight,
    paddingHorizontal: spacing.sm,
  },
  separator: {
    height: 1,
    marginHorizontal: spacing.md,
    marginVertical: spacing.sm,
    backgroundColor: colors.border,
  },
  tabs: {
    marginLeft: spacing.xl,
    paddingLeft: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  selectedItem: {backgroundColor: colors.accentTint},
}));
