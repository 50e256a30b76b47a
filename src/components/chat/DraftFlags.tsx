import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import type {Draft} from '../../types/draft';
import {Chip, ChipView} from '../common/Chip';
import {Notice} from '../common/Notice';
import {CurrencyPicker} from '../expense/CurrencyPicker';
import {getFlagLabel} from '../expenseForm/flagLabels';

const MAX_CURRENCY_CHIPS = 3;

interface DraftFlagsProps {
  draft: Draft;
  /** Likeliest first. */
  suggestedCurrencies: readonly string[];
  onSelectCurrency(currency: string): unknown;
  onEdit(): void;
}

/** One amber notice for each flagged field. The currency can be chosen in place; the others open the form. */
export function DraftFlags({
  draft,
  suggestedCurrencies,
  onSelectCurrency,
  onEdit,
}: DraftFlagsProps) {
  const {t} = useTranslation();
  const currencies = [
    ...new Set([
      ...(draft.currency ? [draft.currency] : []),
      ...suggestedCurrencies,
    ]),
  ];
  return draft.flaggedFields.map(field =>
    field === 'currency' ? (
      <Notice key={field} message={getFlagLabel(t, draft, field)}>
        <View style={layout.wrap}>
          {currencies.slice(0, MAX_CURRENCY_CHIPS).map(currency => (
            <Chip
              key={currency}
              label={currency}
              isSelected={currency === draft.currency}
              onPress={() => onSelectCurrency(currency)}
            />
          ))}
          <CurrencyPicker value={draft.currency} onChange={onSelectCurrency}>
            <ChipView label={t('chat.otherCurrency')} />
          </CurrencyPicker>
        </View>
      </Notice>
    ) : (
      <Notice
        key={field}
        message={
          field === 'amount' && draft.recognitionStatus === 'unreadable'
            ? t('chat.unreadable')
            : getFlagLabel(t, draft, field)
        }
        onPress={onEdit}
      />
    ),
  );
}
