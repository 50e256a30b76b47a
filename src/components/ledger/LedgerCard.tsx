import {type Amount, formatCny} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {sizes, spacing} from '../../styles/theme';
import type {LedgerSummary} from '../../types/ledger';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {IconCircle} from '../common/IconCircle';
import {Touchable} from '../common/Touchable';
import {getSharingIcon, getSharingLabel} from './ledgerSharing';

interface LedgerCardProps {
  ledger: LedgerSummary;
  /** Undefined while it loads. */
  monthTotal: Amount | undefined;
  onOpen(): void;
  onOpenOptions?(): void;
}

export function LedgerCard({
  ledger,
  monthTotal,
  onOpen,
  onOpenOptions,
}: LedgerCardProps) {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <Touchable onPress={onOpen} style={styles.content}>
        <IconCircle icon={getSharingIcon(ledger)} />
        <View style={[layout.fill, layout.wrap]}>
          <View style={styles.description}>
            <AppText numberOfLines={2}>{ledger.name}</AppText>
            <View style={layout.wrap}>
              <Badge tone="accent" label={t(`ledgers.roles.${ledger.role}`)} />
              <AppText variant="caption" color="textSecondary">
                {getSharingLabel(t, ledger)}
              </AppText>
            </View>
          </View>
          {monthTotal !== undefined && (
            <AppText isTabular variant="bodyStrong">
              {formatCny(monthTotal)}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={styles.options}>
        {onOpenOptions && (
          <IconButton
            icon="more-vertical"
            label={t('ledgers.options', {name: ledger.name})}
            onPress={onOpenOptions}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: 0,
  },
  description: {flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 2},
  options: {width: sizes.touchTarget},
});
