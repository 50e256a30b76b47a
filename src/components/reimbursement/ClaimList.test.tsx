import {render, screen} from '@testing-library/react-native';
import '../../i18n';
import {ClaimList} from './ClaimList';

// FlashList renders no row without a layout, so its mock renders the first heading, with the stale index that a
// heading keeps when the section above it disappears.
jest.mock('@shopify/flash-list', () => ({
  FlashList: ({data, renderItem}) => renderItem({item: data[0], index: 2}),
}));
jest.mock('@react-navigation/native', () => ({useScrollToTop() {}}));
jest.mock('./ClaimCard', () => ({}));

const createExpense = id => ({ledgerId: 'ledger', id, attachments: []});

it.each([
  ['Select all', 'a listed expense is unchecked', true, ['a']],
  ['Deselect all', 'the unchecked expense has left the list', true, ['c']],
  ['Deselect all', 'every expense was checked singly', false, ['a', 'b']],
])(
  'offers "%s" when %s',
  (expectedName, _title, isCheckedByDefault, toggledIds) => {
    const toggledKeys = toggledIds.map(createExpense);
    render(
      <ClaimList
        pages={[{items: ['a', 'b'].map(createExpense)}]}
        controls={{selection: {isCheckedByDefault, toggledKeys}}}
      />,
    );
    expect(screen.getByRole('button')).toHaveTextContent(expectedName);
  },
);
