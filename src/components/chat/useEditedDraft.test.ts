import {act, renderHook} from '@testing-library/react-native';
import {useEditedDraft} from './useEditedDraft';

const [OLDER, DRAFT, NEWER] = ['1', '2', '3'].map(id => ({
  type: 'draft',
  id,
  createdAt: `2027-01-0${id}T00:00:00.000Z`,
}));
const RECOGNIZED_DRAFT = {...DRAFT, amount: '5.00'};

it.each([
  ['follows a change of the draft', [RECOGNIZED_DRAFT], RECOGNIZED_DRAFT, 0],
  [
    'keeps and reloads a draft that has left the loaded pages',
    [NEWER],
    DRAFT,
    1,
  ],
  ['closes a confirmed draft', [{...DRAFT, type: 'expense'}], undefined, 0],
  ['closes a deleted draft', [OLDER, NEWER], undefined, 0],
])('%s', (_title, nextItems, expectedDraft, expectedLoadCount) => {
  const onLoadEarlier = jest.fn();
  const {result, rerender} = renderHook(
    items => useEditedDraft(items, onLoadEarlier),
    {initialProps: [OLDER, DRAFT]},
  );
  const [, setEditedDraft] = result.current;
  act(() => setEditedDraft(DRAFT));
  rerender(nextItems);
  expect(result.current[0]).toBe(expectedDraft);
  expect(onLoadEarlier).toHaveBeenCalledTimes(expectedLoadCount);
});
